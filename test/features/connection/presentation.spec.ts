import { presentConnection } from '~/features/connection/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();

describe('presentConnection', () => {
  it.each(['outOfRange', 'noWatch'] as const)('gives the age of the last sync for %s', (status) => {
    expect(presentConnection(status, 7_200_000, localizer)).toMatchObject({
      title: 'Watch not connected',
      body: 'Last synced 2 h ago. Your watch works on its own.',
    });
  });

  it('says how to connect before the first sync', () => {
    const { body } = presentConnection('noWatch', null, localizer);

    expect(body).toBe('Pair a Wear OS watch with this phone.');
  });

  it('leaves out the last sync once the watch app is missing', () => {
    const { body } = presentConnection('appMissing', 7_200_000, localizer);

    expect(body).toBe('Your watch does the measuring.');
  });
});
