import { listKeyFacts } from '~/features/summary/keyFacts';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from '../trends/createTestPeriod';

const localizer = createTestLocalizer();

describe('listKeyFacts', () => {
  it.each([
    ['Median time monitored', '15 h', 'a day, on 2 of 3 days'],
    ['Latest limit', '95 bpm', 'range 95 to 100 bpm'],
    ['Median resting rate', '60 bpm', 'the same each day'],
    ['Median time above', '15 min', 'per monitored day'],
    ['Crash days', '1', 'marked by the wearer'],
  ])('states %s', (label, value, detail) => {
    const period = createTestPeriod(
      [
        { minutesMonitored: 600, minutesAbove: 10, limitBpm: 100, restingBpm: 60 },
        { minutesMonitored: 1200, minutesAbove: 20, limitBpm: 95, restingBpm: 60 },
        null,
      ],
      { '2027-01-09': { hasPem: true } },
    );

    expect(listKeyFacts(period, localizer)).toContainEqual({ label, figure: { value, detail } });
  });

  it('has no measured figure for a period that was not monitored', () => {
    const facts = listKeyFacts(createTestPeriod([null]), localizer);

    expect(facts.filter(({ figure }) => figure !== null)).toMatchObject([{ label: 'Crash days' }]);
  });
});
