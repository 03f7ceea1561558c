import { createArc } from '~/components/charts/arc';

describe('createArc', () => {
  const circle = { size: 210, strokeWidth: 10 };

  it('runs clockwise from the top and keeps its stroke inside the square', () => {
    const { pathProps } = createArc({ ...circle, startDeg: 0, endDeg: 90 });

    expect(pathProps.d).toBe('M 105 5 A 100 100 0 0 1 205 105');
  });

  it('sets the large-arc flag for a sweep over 180 degrees', () => {
    const { pathProps } = createArc({ ...circle, startDeg: -135, endDeg: 135 });

    expect(pathProps.d).toContain('A 100 100 0 1 1');
  });

  it('measures its length along the middle of the stroke', () => {
    expect(createArc({ ...circle, startDeg: 0, endDeg: 180 }).length).toBeCloseTo(314.16);
  });
});
