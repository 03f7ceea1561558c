import { createDotPaths } from '~/components/charts/dotPaths';

describe('createDotPaths', () => {
  it('draws separate points in the first layer', () => {
    const points = [
      { x: 1, y: 1 },
      { x: 20, y: 1 },
    ];

    expect(createDotPaths(points, 5)).toEqual(['M1.0,1.0h0.1M20.0,1.0h0.1', '', '']);
  });

  it('draws one dot a layer for any number of points in a cell', () => {
    const points = Array(5000).fill({ x: 1, y: 1 });

    expect(createDotPaths(points, 5)).toEqual(['M1.0,1.0h0.1', 'M1.0,1.0h0.1', 'M1.0,1.0h0.1']);
  });
});
