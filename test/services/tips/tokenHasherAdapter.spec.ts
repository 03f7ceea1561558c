import { createHash } from 'node:crypto';
import { createTokenHasher } from '~/services/tips/tokenHasherAdapter';

describe('createTokenHasher', () => {
  it('hashes with SHA-256', async () => {
    const tokenHasher = createTokenHasher({
      CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
      digestStringAsync: async (algorithm, text) =>
        createHash(algorithm).update(text).digest('hex'),
    });

    expect(await tokenHasher.hashToken('abc')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
