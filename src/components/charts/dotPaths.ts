import type { Point } from '~/features/charts/model';

const LAYER_COUNT = 3;

/**
 * Returns `LAYER_COUNT` paths of dots, to be stroked with round caps. A grid cell of `cellSize` puts
 * one dot in each layer and drops the rest, so translucent layers darken where points are dense and
 * the size of the paths is bounded by the area of the plot.
 */
export function createDotPaths(points: readonly Point[], cellSize: number): string[] {
  const layers = Array.from({ length: LAYER_COUNT }, (): string[] => []);
  const countsByCell = new Map<string, number>();
  for (const { x, y } of points) {
    const cell = `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`;
    const count = countsByCell.get(cell) ?? 0;
    countsByCell.set(cell, count + 1);
    layers[count]?.push(`M${x.toFixed(1)},${y.toFixed(1)}h0.1`);
  }
  return layers.map((dots) => dots.join(''));
}
