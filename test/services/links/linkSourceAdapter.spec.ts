import { createLinkSource } from '~/services/links/linkSourceAdapter';
import { createEmitter } from '~/services/platform/emitter';

function createTestLinkSource() {
  const events = createEmitter<{ url: string }>();
  const linkSource = createLinkSource({
    getInitialURL: () => Promise.resolve('lento://today'),
    addEventListener: jest
      .fn()
      .mockImplementation((_type, handler) => ({ remove: events.subscribe(handler) })),
  });
  return { linkSource, emitEvent: events.emit };
}

describe('createLinkSource', () => {
  it('returns the link that launched the app', async () => {
    expect(await createTestLinkSource().linkSource.getInitialUrl()).toBe('lento://today');
  });

  it('reports links until the handler unsubscribes', () => {
    const { linkSource, emitEvent } = createTestLinkSource();
    const handleUrl = jest.fn();
    const unsubscribe = linkSource.onOpenUrl(handleUrl);

    emitEvent({ url: 'lento://settings' });
    unsubscribe();
    emitEvent({ url: 'lento://privacy' });

    expect(handleUrl.mock.calls).toEqual([['lento://settings']]);
  });
});
