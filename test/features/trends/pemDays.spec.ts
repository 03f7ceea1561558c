import { presentTimeAbove, presentTimeAboveReadout } from '~/features/trends/timeAbove';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from './createTestPeriod';

const localizer = createTestLocalizer();

describe('PEM days on the daily bars', () => {
  const period = createTestPeriod([{}, {}, null, {}], {
    '2027-01-06': { hasPem: true },
    '2027-01-08': { hasPem: true },
    '2027-01-09': { hasPem: true },
  });

  it('are marked whether or not they were monitored', () => {
    expect(presentTimeAbove(period, localizer)?.pemDayIndexes).toEqual([0, 2, 3]);
  });

  it('have a shape in the legend', () => {
    expect(presentTimeAbove(period, localizer)?.legend.at(-1)).toMatchObject({
      label: 'Crash day',
      symbol: 'diamond',
    });
  });

  it('are listed in the spoken summary', () => {
    expect(presentTimeAbove(period, localizer)?.spokenSummary).toContain(
      '3 crash days: 6 Jan, 8 Jan to 9 Jan.',
    );
  });

  it('are named in the readout', () => {
    expect(presentTimeAboveReadout(period, 2.5, localizer).details).toEqual([
      'Friday 8 January',
      'Crash day',
    ]);
  });
});
