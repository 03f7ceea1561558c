import { presentHealthNotice, presentHealthSubtitle } from '~/features/health/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();

describe('presentHealthSubtitle', () => {
  const source = { isEnabled: true, isRequesting: false, lastWriteAt: null, nowTs: 600_000 };

  it.each([
    [{ isEnabled: false }, 'Share new heart rate readings with your other health apps.'],
    [{ isEnabled: false, isRequesting: true }, 'Waiting for your permission…'],
    [{}, 'New readings are saved about every 15 min.'],
    [{ lastWriteAt: 360_000 }, 'Last saved 4 min ago'],
  ])('presents %j as "%s"', (changes, expectedSubtitle) => {
    expect(presentHealthSubtitle({ ...source, ...changes }, localizer)).toBe(expectedSubtitle);
  });
});

describe('presentHealthNotice', () => {
  it.each([
    ['refused', 'Open Health Connect'],
    ['revoked', 'Open Health Connect'],
    ['updateRequired', 'Get Health Connect'],
    ['unavailable', null],
    ['requestFailed', null],
    ['writeFailed', null],
  ] as const)('offers for %s the link %s', (problem, expectedLabel) => {
    expect(presentHealthNotice(problem, localizer).linkLabel).toBe(expectedLabel);
  });
});
