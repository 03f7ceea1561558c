import type * as ExpoCrypto from 'expo-crypto';
import type { TokenHasher } from './tipBilling';

export function createTokenHasher(
  crypto: Pick<typeof ExpoCrypto, 'digestStringAsync' | 'CryptoDigestAlgorithm'>,
): TokenHasher {
  return {
    hashToken: (token) => crypto.digestStringAsync(crypto.CryptoDigestAlgorithm.SHA256, token),
  };
}
