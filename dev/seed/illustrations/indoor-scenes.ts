import { chiliColor, goldColor, leafColor, type Palette, paperColor, woodColor } from './palettes.ts';
import {
  drawCircle,
  drawGroup,
  drawRect,
  drawRing,
  fillPath,
  repeatShape,
  scatterShape,
  strokePath,
} from './shapes.ts';

function drawLamps(color: string): string {
  return repeatShape(3, (index) =>
    drawGroup(
      [280 + index * 320, 150],
      [
        drawCircle([0, 20], 105, goldColor, 0.2),
        strokePath('M0-150V-40', color, 5),
        drawCircle([0, 14], 20, paperColor),
        fillPath('M-62 14A62 62 0 0 1 62 14', color),
      ],
    ),
  );
}

function drawBar(palette: Palette): string[] {
  const bottlePath = 'M-24 0V-90Q-24-110-9-118V-160H9V-118Q24-110 24-90V0';
  return [
    drawRect([0, 0], [1200, 900], palette.dark),
    repeatShape(14, (index) =>
      drawGroup(
        [50 + index * 85, 440],
        [fillPath(bottlePath, index % 3 ? palette.primary : palette.secondary, 0.5)],
        { scale: 0.8 + (index % 4) * 0.09 },
      ),
    ),
    drawRect([0, 440], [1200, 10], palette.primary),
    drawLamps(goldColor),
    drawRect([0, 690], [1200, 210], '#8F5F36'),
    drawRect([0, 690], [1200, 70], woodColor),
  ];
}

function drawPerson(
  shirtColor: string,
  skinColor: string,
  hairColor: string,
  hasLongHair: boolean,
): string[] {
  return [
    hasLongHair ? drawRect([-64, -300], [128, 180], hairColor, 60) : drawCircle([0, -244], 58, hairColor),
    fillPath('M-92 0V-80Q-92-160 0-160Q92-160 92-80V0', shirtColor),
    drawRect([-18, -195], [36, 55], skinColor, 18),
    drawCircle([0, -228], 51, skinColor),
    fillPath('M-54-232Q-52-292 0-290Q56-290 54-236Q10-244-12-266Q-26-240-54-232', hairColor),
    strokePath('M-19-226v3M19-226v3M-13-203Q0-192 13-203', '#3A2823', 5),
  ];
}

export function drawCocktails(palette: Palette): string[] {
  const citrus = [drawCircle([0, 0], 48, goldColor), drawRing(8, 0, strokePath('M0 0H38', paperColor, 4))];
  const martini = [
    strokePath('M0-160V0M-70 0H70', paperColor, 11),
    fillPath('M-145-340H145L0-150', paperColor),
    fillPath('M-112-316H112L0-172', '#E8788A'),
    strokePath('M-10-240L85-390', woodColor, 6),
    drawCircle([14, -278], 20, leafColor),
  ];
  const highball = [
    drawGroup([66, -290], citrus),
    strokePath('M-10-100L-45-370', chiliColor, 11),
    drawRect([-72, -290], [144, 295], paperColor, 16),
    drawRect([-61, -250], [122, 235], '#A9CB7A', 10),
    drawGroup([0, -150], [scatterShape(7, 50, drawCircle([0, 0], 7, paperColor))]),
  ];
  const tumbler = [
    drawGroup([-75, -185], citrus),
    drawRect([-90, -185], [180, 190], paperColor, 20),
    drawRect([-79, -140], [158, 120], '#DE6A2E', 12),
    drawGroup([0, -105], [drawRect([-40, -40], [80, 80], '#F6C9A0', 12)], { rotation: 14 }),
  ];
  return [
    ...drawBar(palette),
    drawGroup([320, 720], tumbler),
    drawGroup([600, 720], martini),
    drawGroup([880, 720], highball),
  ];
}

export function drawBeer(palette: Palette): string[] {
  const glasses = [goldColor, '#C9702A', '#E89B30'].map((beerColor, index) =>
    drawGroup(
      [350 + index * 250, 725],
      [
        fillPath('M-95-320H95L70 0H-70', paperColor),
        fillPath('M-81-285H81L60-22H-60', beerColor),
        repeatShape(4, (bubbleIndex) =>
          drawCircle([-66 + bubbleIndex * 44, -322 - (bubbleIndex % 2) * 12], 38, '#FFF'),
        ),
        drawGroup([0, -160], [scatterShape(8, 56, drawCircle([0, 0], 6, paperColor, 0.7))]),
      ],
    ),
  );
  return [...drawBar(palette), ...glasses];
}

export function drawMusic(palette: Palette): string[] {
  const grooves = repeatShape(6, (index) =>
    drawCircle([0, 0], 250 - index * 26, index % 2 ? '#221D1B' : '#332C29'),
  );
  return [
    drawRect([235, 165], [760, 610], palette.tint, 40),
    drawRect([220, 145], [760, 610], palette.primary, 40),
    drawGroup(
      [540, 450],
      [
        drawCircle([0, 0], 268, '#221D1B'),
        grooves,
        fillPath('M0 0L130-228A262 262 0 0 1 228-130ZM0 0L-130 228A262 262 0 0 1-228 130', '#FFF', 0.1),
        drawCircle([0, 0], 88, goldColor),
        drawCircle([0, 0], 10, paperColor),
      ],
    ),
    drawCircle([885, 245], 48, palette.dark),
    strokePath('M885 245V470L740 585', paperColor, 16),
    drawCircle([900, 680], 26, goldColor),
  ];
}

export function drawGallery(palette: Palette): string[] {
  const drawFrame = (width: number, height: number): string =>
    drawRect([-width / 2 - 12, -height / 2 - 12], [width + 24, height + 24], palette.dark) +
    drawRect([-width / 2, -height / 2], [width, height], paperColor);
  return [
    drawRect([0, 690], [1200, 210], palette.tint),
    fillPath('M560 0H640L900 690H300', '#FFF', 0.22),
    drawGroup(
      [600, 380],
      [
        drawFrame(380, 340),
        drawCircle([65, -55], 72, chiliColor),
        fillPath('M-160 140L-55-60L30 75L80 20L160 140', palette.secondary),
      ],
    ),
    drawGroup(
      [200, 380],
      [
        drawFrame(190, 250),
        repeatShape(4, (index) => strokePath(`M-60 ${index * 46 - 70}q30-36 60 0t60 0`, palette.primary, 14)),
      ],
    ),
    drawGroup(
      [1000, 380],
      [
        drawFrame(190, 250),
        drawRing(6, 44, drawCircle([0, 0], 26, goldColor)),
        drawCircle([0, 0], 24, palette.primary),
      ],
    ),
    strokePath('M470 720V790M730 720V790', palette.dark, 14),
    drawRect([420, 680], [360, 50], palette.primary, 16),
  ];
}

export function drawBooks(palette: Palette): string[] {
  const spineColors = [palette.primary, paperColor, palette.secondary, goldColor, palette.tint];
  const drawShelf = (shelfIndex: number): string =>
    repeatShape(21, (index) => {
      const height = 160 + ((index * 37 + shelfIndex * 53) % 70);
      const color =
        spineColors[(index * (shelfIndex + 2) + Math.floor(index / 4)) % spineColors.length] ?? paperColor;
      return (
        drawRect([index * 58, -height], [52, height], color, 5) +
        drawRect([index * 58 + 12, 26 - height], [28, 8], palette.dark)
      );
    }) + drawRect([0, 0], [1200, 28], woodColor);
  return [
    drawRect([0, 0], [1200, 900], palette.dark),
    repeatShape(3, (index) => drawGroup([0, 280 + index * 296], [drawShelf(index)])),
  ];
}

export function drawGathering(palette: Palette): string[] {
  const cup = [drawRect([-24, -58], [48, 58], paperColor, 10), drawRect([-18, -44], [36, 36], goldColor, 6)];
  return [
    repeatShape(3, (index) => drawRect([150 + index * 320, 230], [260, 520], palette.tint, 130)),
    drawLamps(palette.primary),
    drawGroup([270, 660], drawPerson(palette.secondary, '#F1C7A0', '#2A211E', true)),
    drawGroup([490, 650], drawPerson(goldColor, '#8D5A3B', '#1E1816', false)),
    drawGroup([710, 660], drawPerson(palette.primary, '#F6D2B6', '#B5652E', true)),
    drawGroup([930, 650], drawPerson(palette.dark, '#E7B88C', '#2A211E', false)),
    drawRect([0, 640], [1200, 260], '#8F5F36'),
    drawRect([0, 640], [1200, 130], woodColor),
    repeatShape(4, (index) => drawGroup([215 + index * 256, 705], cup)),
    repeatShape(3, (index) => drawCircle([560 + index * 40, 678], 26, paperColor)),
    fillPath('M515 680H685Q675 740 600 740Q525 740 515 680', chiliColor),
  ];
}
