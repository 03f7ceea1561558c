import type { WidgetSnapshot } from '~/services/widget/homeWidget';
import { createHomeWidget } from '~/services/widget/homeWidgetAdapter';

const SNAPSHOT: WidgetSnapshot = {
  content: {
    status: { label: 'Off', icon: 'power', tone: 'neutral' },
    body: { type: 'message', title: 'No readings yet', detail: 'Tap to open Lento' },
    accessibilityLabel: 'Lento. Off.',
  },
  expiry: null,
};

it('passes the snapshot to the native module as JSON', async () => {
  const showSnapshot = jest.fn().mockResolvedValue(undefined);

  await createHomeWidget({ showSnapshot }).showSnapshot(SNAPSHOT);

  expect(JSON.parse(showSnapshot.mock.lastCall[0])).toEqual(SNAPSHOT);
});

it('rejects with the native error', async () => {
  const showSnapshot = jest.fn().mockRejectedValue(new Error('Context lost'));

  await expect(createHomeWidget({ showSnapshot }).showSnapshot(SNAPSHOT)).rejects.toThrow(
    'Context lost',
  );
});
