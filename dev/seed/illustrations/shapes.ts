type Point = [x: number, y: number];
type Size = [width: number, height: number];

export function drawCircle([x, y]: Point, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawRect([x, y]: Point, [width, height]: Size, fill: string, cornerRadius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" opacity="${opacity}"/>`;
}

export function strokePath(pathData: string, stroke: string, strokeWidth: number): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup([x, y]: Point, children: string[], { rotation = 0, scale = 1 } = {}): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${children.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Repeats `shape` evenly on a circle around the origin. */
export function drawRing(count: number, radius: number, shape: string): string {
  return repeatShape(count, (index) =>
    drawGroup([0, 0], [drawGroup([radius, 0], [shape])], { rotation: (360 / count) * index }),
  );
}

/** Distributes `shape` over a disc around the origin, on a golden-angle spiral. */
export function scatterShape(count: number, radius: number, shape: string): string {
  return repeatShape(count, (index) => {
    const offset = radius * Math.sqrt((index + 0.5) / count);
    return drawGroup([0, 0], [drawGroup([offset, 0], [shape], { rotation: index * 71 })], {
      rotation: index * 137.5,
    });
  });
}
