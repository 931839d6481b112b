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

const leafShape = fillPath('M-24 0Q0-22 24 0Q0 22-24 0', leafColor);

function drawDish(radius: number, rimColor: string, fill: string): string {
  return (
    drawCircle([14, 18], radius, '#000', 0.13) +
    drawCircle([0, 0], radius, rimColor) +
    drawCircle([0, 0], radius * 0.87, fill)
  );
}

/** A table seen from above, with `mainDish` in the centre and `sideDish` in two corners. */
function drawTable(palette: Palette, mainDish: string[], sideDish: string[]): string[] {
  const cloth = [
    drawRect([-420, -250], [620, 560], palette.tint, 10),
    repeatShape(3, (index) => drawRect([-395 + index * 22, -250], [8, 560], paperColor)),
  ];
  return [
    drawGroup([540, 490], cloth, { rotation: -12 }),
    drawGroup([1030, 190], sideDish),
    drawGroup([150, 760], sideDish, { rotation: 100, scale: 0.85 }),
    drawGroup([600, 450], mainDish),
  ];
}

function drawChopsticks({ dark }: Palette): string {
  return strokePath('M335 360L420-110M375 365L448-104', dark, 13);
}

export function drawCoffee(palette: Palette): string[] {
  const cup = [
    drawDish(275, paperColor, '#F0E6D2'),
    drawGroup([0, 0], [drawRect([170, -32], [130, 64], palette.primary, 30)], { rotation: 25 }),
    drawDish(195, palette.primary, '#8A5128'),
    drawCircle([0, 0], 150, '#B97A40'),
    fillPath('M0 105C-165-5-90-130 0-58C90-130 165-5 0 105', paperColor),
    strokePath('M0 62C-98-4-52-76 0-26C52-76 98-4 0 62', '#D9AE7C', 9),
  ];
  const cookie = [
    drawDish(115, paperColor, paperColor),
    drawCircle([0, 0], 76, woodColor),
    scatterShape(8, 60, drawCircle([0, 0], 8, '#5B3420')),
  ];
  return drawTable(palette, cup, cookie);
}

export function drawDumplings(palette: Palette): string[] {
  const dumpling =
    drawDish(74, '#F3E7CF', paperColor) + drawRing(10, 8, strokePath('M0 0Q22 2 38 22', '#DEC9A2', 5));
  const steamer = [
    drawDish(305, woodColor, '#9C6A38'),
    drawCircle([0, 0], 254, '#E3BC80'),
    repeatShape(7, (index) => drawRect([-170 + index * 56, -180], [6, 360], woodColor)),
    drawRing(6, 166, dumpling),
    dumpling,
    drawChopsticks(palette),
  ];
  const vinegar = [
    drawDish(100, palette.primary, paperColor),
    drawCircle([0, 0], 66, '#53301F'),
    scatterShape(7, 30, strokePath('M-20 0H20', goldColor, 5)),
  ];
  return drawTable(palette, steamer, vinegar);
}

export function drawNoodles(palette: Palette): string[] {
  const egg = [drawCircle([0, 0], 58, '#FFF'), drawCircle([4, 4], 30, '#F29F2E')];
  const bowl = [
    drawDish(305, palette.primary, paperColor),
    drawCircle([0, 0], 245, '#B9672F'),
    repeatShape(9, (index) => {
      const radius = 28 + index * 22;
      return strokePath(`M${-radius} 0A${radius} ${radius} 0 1 1 0 ${radius}`, '#F6DC9B', 14);
    }),
    drawGroup([-105, 105], [scatterShape(6, 70, drawRect([-42, -30], [84, 60], '#733A24', 18))]),
    drawGroup([125, -70], egg),
    drawGroup([145, 45], egg),
    drawGroup([-70, -110], [scatterShape(14, 70, leafShape)]),
    drawChopsticks(palette),
  ];
  return drawTable(palette, bowl, [
    drawDish(110, palette.secondary, paperColor),
    scatterShape(14, 58, leafShape),
  ]);
}

export function drawHotpot(palette: Palette): string[] {
  const mushroom = drawCircle([0, 0], 30, '#6E452B') + strokePath('M-13 0H13M0-13V13', paperColor, 5);
  const pot = [
    drawRect([-360, -55], [720, 110], palette.dark, 40),
    drawDish(305, palette.dark, '#F4E2B8'),
    fillPath('M0-266A266 266 0 0 0 0 266C110 130-110-130 0-266', chiliColor),
    drawGroup(
      [-135, 20],
      [
        scatterShape(18, 115, drawCircle([0, 0], 9, '#EE8434')),
        scatterShape(10, 105, fillPath('M-30 0Q0-24 34 6Q0-2-30 12', '#7E1C14')),
      ],
    ),
    drawGroup([140, -25], [scatterShape(9, 105, leafShape), scatterShape(4, 85, mushroom)]),
  ];
  const tofu = [
    drawDish(125, palette.primary, paperColor),
    drawRing(6, 58, drawRect([-24, -22], [48, 44], '#F1D9A4', 6)),
  ];
  return drawTable(palette, pot, tofu);
}

export function drawPizza(palette: Palette): string[] {
  const pizza = [
    drawDish(320, paperColor, '#DDA25A'),
    drawCircle([0, 0], 240, chiliColor),
    scatterShape(13, 195, drawCircle([0, 0], 42, '#FBEBC0')),
    scatterShape(10, 200, leafShape),
    drawRing(6, 0, strokePath('M0 0H276', paperColor, 5)),
  ];
  return drawTable(palette, pizza, [
    drawDish(100, palette.primary, paperColor),
    scatterShape(9, 56, drawCircle([0, 0], 18, '#7C8B3A')),
  ]);
}

export function drawTea(palette: Palette): string[] {
  const cup = [drawDish(72, paperColor, '#D9A441')];
  const teaSet = [
    drawRect([-340, -240], [680, 480], '#8F5F36', 36),
    repeatShape(11, (index) => drawRect([-305, -205 + index * 40], [610, 9], '#784C29', 4)),
    drawGroup(
      [-100, 0],
      [
        fillPath('M110-42L225-12V12L110 42', palette.primary),
        drawRect([-215, -18], [100, 36], palette.primary, 18),
        drawDish(145, palette.primary, palette.primary),
        drawDish(76, palette.dark, palette.primary),
        drawCircle([0, 0], 20, goldColor),
      ],
      { rotation: -28 },
    ),
    drawGroup([215, -120], cup),
    drawGroup([190, 105], cup),
  ];
  return drawTable(palette, teaSet, [drawDish(90, paperColor, paperColor), scatterShape(12, 46, leafShape)]);
}

export function drawBakery(palette: Palette): string[] {
  const tart =
    drawRing(16, 80, drawCircle([0, 0], 20, woodColor)) +
    drawCircle([0, 0], 86, '#DDA25A') +
    drawCircle([0, 0], 68, '#F8CF55') +
    scatterShape(4, 42, drawCircle([0, 0], 14, '#94501F', 0.7));
  const plate = [
    drawDish(305, palette.primary, paperColor),
    drawGroup([0, 0], [drawRing(4, 146, tart)], { rotation: 30 }),
  ];
  return drawTable(palette, plate, [
    drawDish(120, paperColor, '#F0E6D2'),
    drawDish(82, palette.secondary, '#5B3420'),
  ]);
}
