import { isStale } from '~/domain/monitor/staleness';

describe('isStale', () => {
  it.each([
    [60, 'fastest', 'screen', false],
    [61, 'fastest', 'screen', true],
    [240, 'balanced', 'screen', false],
    [241, 'balanced', 'screen', true],
    [600, 'fastest', 'snapshot', false],
    [601, 'fastest', 'snapshot', true],
    [-60, 'balanced', 'screen', false],
    [-61, 'balanced', 'screen', true],
  ])('for an age of %d s in %s on a %s is %s', (ageSec, samplingMode, surface, expected) => {
    expect(isStale(ageSec * 1000, samplingMode, surface)).toBe(expected);
  });
});
