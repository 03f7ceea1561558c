import type { TokenHasher } from './tipBilling';

/** `crypto` is the `expo-crypto` module. */
export function createTokenHasher<Algorithm>(crypto: {
  CryptoDigestAlgorithm: { SHA256: Algorithm };
  digestStringAsync: (algorithm: Algorithm, text: string) => Promise<string>;
}): TokenHasher {
  return {
    hashToken: (token) => crypto.digestStringAsync(crypto.CryptoDigestAlgorithm.SHA256, token),
  };
}
