import { createTestPair } from '../../support/createTestPair';

describe('iterateRecords', () => {
  it('yields readings and events in the order in which they were made', () => {
    const { timeline, watch, phone } = createTestPair();
    watch.runtime.stopMonitoring();
    timeline.advanceBy(1000);

    const records = [...phone.runtime.log.iterateRecords('2027-01-09')].flat();

    expect(records.map((record) => record.type ?? record.bpm)).toEqual(['start', 72, 72, 'stop']);
  });
});
