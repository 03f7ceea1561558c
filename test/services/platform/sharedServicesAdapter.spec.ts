import { createSharedServices } from '~/services/platform/sharedServicesAdapter';
import { createFakeDeviceLinkModule } from '../../support/createFakeDeviceLinkModule';

function createTestServices() {
  const libraries = {
    deviceClock: { readClocks: () => ({ epochMs: 0, utcOffsetMs: 0, elapsedRealtimeMs: 0 }) },
    deviceLink: createFakeDeviceLinkModule(),
    crypto: { randomUUID: () => '7b1e0c52-3f0a-4c57-9d0e-5a6f1c2b8e44' },
    localization: { getLocales: jest.fn(), getCalendars: jest.fn() },
    mmkv: { createMMKV: jest.fn(), existsMMKV: jest.fn(), deleteMMKV: jest.fn() },
    console: { warn: jest.fn(), error: jest.fn() },
  };
  return { libraries, services: createSharedServices(libraries) };
}

it('takes ids from the crypto library', () => {
  const { services } = createTestServices();

  expect(services.idGenerator.createUuid()).toBe('7b1e0c52-3f0a-4c57-9d0e-5a6f1c2b8e44');
});

it('writes a failure of the link to the console', async () => {
  const { services, libraries } = createTestServices();
  const error = new Error('Timed out');
  libraries.deviceLink.listPeers.mockRejectedValue(error);

  await services.link.receiveMessages();

  expect(libraries.console.warn).toHaveBeenCalledWith('listPeers failed', error);
});
