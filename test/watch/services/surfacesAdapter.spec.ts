import { createSurfaces } from '~watch/services/surfacesAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';

/** Has the fields of both surfaces. */
const CONTENT = {
  bpmText: '– –',
  unitText: 'bpm',
  statusText: 'Out of date',
  statusColor: '#AEB3B8',
  statusSuffix: '',
  budgetFraction: null,
  footerText: 'Tap to open',
  text: '– –',
  rangeValue: 0,
  rangeMax: 100,
  description: 'Out of date',
};
const SNAPSHOT = { current: CONTENT, stale: CONTENT, validFromTs: 1000, expiryTs: 601_000 };

function setUpSurfaces() {
  const watchSurfaces = { updateTile: jest.fn(), updateComplication: jest.fn() };
  const logger = createFakeLogger();
  return { watchSurfaces, logger, surfaces: createSurfaces(watchSurfaces, logger) };
}

describe.each(['updateTile', 'updateComplication'] as const)('%s', (functionName) => {
  it('passes the snapshot to the module as JSON', () => {
    const { watchSurfaces, surfaces } = setUpSurfaces();

    surfaces[functionName](SNAPSHOT);

    expect(JSON.parse(watchSurfaces[functionName].mock.calls[0][0])).toEqual(SNAPSHOT);
  });

  it('logs an error of the module instead of throwing it', () => {
    const { watchSurfaces, surfaces, logger } = setUpSurfaces();
    watchSurfaces[functionName].mockImplementation(() => {
      throw new Error('SecurityException');
    });

    surfaces[functionName](SNAPSHOT);

    expect(logger.messages).toEqual([`${functionName} failed`]);
  });
});
