import { chiliColor, goldColor, leafColor, type Palette, paperColor, woodColor } from './palettes.ts';
import { drawCircle, drawGroup, drawRect, drawRing, fillPath, repeatShape, strokePath } from './shapes.ts';

const treeShapes = [
  strokePath('M0 0V-250M0-130L-60-220M0-160L55-240', '#6E4B30', 22),
  drawGroup(
    [0, -320],
    [
      drawRing(6, 78, drawCircle([0, 0], 74, '#3F7A52')),
      drawRing(3, 52, drawCircle([0, -10], 64, leafColor)),
    ],
  ),
];

function drawSky(sunX: number): string {
  return (
    drawCircle([sunX, 290], 125, paperColor, 0.9) +
    strokePath('M110 190H290M180 228H380M880 150H1050M960 186H1110', '#FFFFFF70', 22)
  );
}

function drawWater({ background }: Palette): string {
  return (
    drawRect([0, 700], [1200, 200], '#2C6478') +
    repeatShape(14, (index) =>
      strokePath(
        `M${(index * 263) % 1130} ${728 + ((index * 47) % 150)}h${50 + (index % 3) * 30}`,
        background,
        5,
      ),
    )
  );
}

function drawRoof(halfWidth: number, color: string): string {
  return fillPath(
    `M${-halfWidth} -26Q${-halfWidth / 2} -10 ${-halfWidth / 3} -84H${halfWidth / 3}Q${halfWidth / 2} -10 ${halfWidth} -26Q${halfWidth - 20} 12 ${halfWidth - 70} 12H${70 - halfWidth}Q${20 - halfWidth} 12 ${-halfWidth} -26`,
    color,
  );
}

export function drawSkyline(palette: Palette): string[] {
  const drawBlocks = (color: string, minHeight: number, step: number): string =>
    repeatShape(14, (index) =>
      drawRect([index * 88 - 10, 700 - minHeight - ((index * step) % 130)], [78, 400], color),
    );
  return [
    drawSky(560),
    drawBlocks(palette.tint, 150, 83),
    strokePath('M430 130V300', palette.dark, 7),
    strokePath('M430 260V700M430 560L365 700M430 560L495 700', palette.dark, 22),
    drawCircle([430, 530], 56, palette.secondary),
    drawCircle([430, 325], 40, palette.secondary),
    fillPath(
      'M570 700V420H580V350H592V300H604L612 230L620 300H632V350H644V420H654V700M680 700L700 230H775L795 700M825 700Q850 400 842 140L905 170Q935 420 945 700',
      palette.dark,
    ),
    fillPath('M716 250H760L756 290H720', palette.background),
    drawBlocks(palette.dark, 20, 47),
    repeatShape(27, (index) =>
      drawRect([(index % 3) * 128 + 600, 400 + Math.floor(index / 3) * 30], [24, 7], goldColor),
    ),
    drawWater(palette),
    fillPath('M170 765H360L335 798H195M210 762V735H315V762', paperColor),
  ];
}

export function drawStreet(palette: Palette): string[] {
  const awning = repeatShape(10, (index) =>
    fillPath(`M${350 + index * 50} 420h50v70a25 25 0 0 1-50 0`, index % 2 ? paperColor : palette.primary),
  );
  const wheel = drawCircle([0, 0], 46, palette.dark) + drawCircle([0, 0], 38, palette.tint);
  return [
    drawRect([0, 260], [1200, 480], palette.tint),
    drawRect([360, 150], [480, 590], paperColor),
    drawRect([335, 125], [530, 36], palette.dark, 8),
    repeatShape(3, (index) =>
      fillPath(`M${405 + index * 145} 370V260a50 50 0 0 1 100 0V370`, palette.secondary),
    ),
    drawRect([395, 480], [260, 190], goldColor),
    drawRect([690, 480], [115, 260], palette.dark),
    strokePath('M525 500V670M395 670H655', palette.dark, 8),
    awning,
    drawRect([0, 740], [1200, 160], palette.tint),
    strokePath('M0 740H1200', palette.dark, 6),
    drawGroup([170, 770], treeShapes, { scale: 1.3 }),
    drawGroup([1040, 770], treeShapes, { scale: 1.2 }),
    drawGroup(
      [450, 790],
      [
        wheel,
        drawGroup([150, 0], [wheel]),
        strokePath('M0 0L42-72H122L68 0ZM68 0L36-92H56M150 0L114-100H92', chiliColor, 8),
      ],
    ),
  ];
}

export function drawPark(palette: Palette): string[] {
  return [
    drawSky(640),
    fillPath('M0 600Q260 440 560 590T1200 540V720H0', '#9CBD7E'),
    drawWater(palette),
    fillPath('M310 720Q600 380 890 720H740A150 150 0 0 0 460 720', paperColor),
    strokePath('M320 668Q600 340 880 668', chiliColor, 12),
    strokePath('M390 600V642M490 530V578M600 504V552M710 530V578M810 600V642', chiliColor, 10),
    drawGroup([170, 705], treeShapes, { scale: 1.15 }),
    drawGroup([1020, 705], treeShapes),
  ];
}

export function drawTemple(palette: Palette): string[] {
  const drawStorey = (index: number): string => {
    const halfWidth = 290 - index * 60;
    const wallWidth = halfWidth * 1.2;
    return drawGroup(
      [600, 590 - index * 160],
      [
        drawRect([-wallWidth / 2, 0], [wallWidth, 150], chiliColor),
        repeatShape(3, (windowIndex) =>
          drawRect([(windowIndex - 1) * wallWidth * 0.3 - 20, 30], [40, 62], goldColor, 18),
        ),
        drawRoof(halfWidth, palette.dark),
      ],
    );
  };
  return [
    drawSky(850),
    fillPath('M0 640Q200 420 420 620T820 600T1200 560V760H0', palette.tint),
    strokePath('M600 120V200', goldColor, 14),
    repeatShape(3, (index) => drawStorey(2 - index)),
    drawRect([0, 760], [1200, 140], palette.primary),
    drawRect([350, 730], [500, 40], paperColor),
    drawGroup([140, 780], treeShapes, { scale: 0.8 }),
    drawGroup([1070, 780], treeShapes, { scale: 0.9 }),
  ];
}

export function drawMountains(palette: Palette): string[] {
  const drawPeaks = (color: string, offsetX: number, minHeight: number): string =>
    repeatShape(6, (index) => {
      const height = minHeight + ((index * 97 + offsetX) % 210);
      return fillPath(
        `M${index * 240 - offsetX} 710c70-${height / 3} 60-${height} 150-${height}s80 ${height * 0.7} 170 ${height}`,
        color,
      );
    });
  return [
    drawSky(700),
    drawPeaks(palette.tint, 60, 290),
    drawPeaks('#4F8A6B', 170, 130),
    drawWater(palette),
    drawGroup(
      [600, 775],
      [
        fillPath('M-130-14Q0 10 130-14Q90 26 0 26T-130-14M10 0L20-66H44L54 0', palette.dark),
        fillPath('M-6-64L32-96L70-64', goldColor),
        strokePath('M-40 40L90-120', woodColor, 5),
      ],
    ),
  ];
}

export function drawMarket(palette: Palette): string[] {
  const lantern = [
    drawCircle([0, 55], 78, goldColor, 0.16),
    strokePath('M0-10V135', goldColor, 5),
    drawRect([-20, 8], [40, 94], goldColor, 5),
    drawRect([-50, 17], [100, 76], chiliColor, 38),
  ];
  const drawStall = (color: string): string[] => [
    drawRect([-150, -300], [300, 300], '#F6D58E'),
    repeatShape(6, (index) =>
      fillPath(`M${index * 56 - 168} -350h56v70a28 28 0 0 1-56 0`, index % 2 ? paperColor : color),
    ),
    repeatShape(5, (index) => drawCircle([index * 54 - 108, -126], 25, index % 2 ? leafColor : chiliColor)),
    drawRect([-160, -120], [320, 120], '#8F5F36', 6),
    drawRect([-168, -124], [336, 22], woodColor, 6),
  ];
  return [
    drawRect([0, 0], [1200, 900], palette.dark),
    strokePath('M0 110Q600 300 1200 110', woodColor, 4),
    repeatShape(7, (index) => drawGroup([90 + index * 170, 208 - (index - 3) ** 2 * 7.6], lantern)),
    ...[palette.secondary, chiliColor, palette.primary].map((color, index) =>
      drawGroup([220 + index * 380, 790], drawStall(color)),
    ),
  ];
}
