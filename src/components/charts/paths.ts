import type { MarkerShape, Point } from '~/features/charts/model';

interface Rectangle extends Point {
  width: number;
  height: number;
}

export const DASH_PATTERN = [3, 4];

/** Returns SVG path data. Paths concatenate, so one element draws any number of shapes. */
export function createRectanglePath({ x, y, width, height }: Rectangle, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radius},${radius} 0 0 1`;
  return [
    `M${x + radius},${y}`,
    `H${right - radius}${arc} ${right},${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius},${bottom}`,
    `H${x + radius}${arc} ${x},${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius},${y}Z`,
  ].join('');
}

/** Returns SVG path data for `shape`, centred on the point, in a square with sides of `size`. */
export function createMarkerPath(shape: MarkerShape, { x, y }: Point, size: number): string {
  const half = size / 2;
  // Circles and squares fill more of their bounds, so they are smaller to look equally heavy.
  const side = size * 0.8;
  const bounds = { x: x - side / 2, y: y - side / 2, width: side, height: side };
  switch (shape) {
    case 'circle':
      return createRectanglePath(bounds, half);
    case 'square':
      return createRectanglePath(bounds, side / 4);
    case 'dash':
      return createRectanglePath({ x: x - half / 2, y: y - 0.5, width: half, height: 1 }, 0);
    case 'triangle':
      return `M${x},${y - half}L${x + half},${y + side / 2}H${x - half}Z`;
    case 'diamond':
      return `M${x},${y - half}L${x + half},${y}L${x},${y + half}L${x - half},${y}Z`;
  }
}
