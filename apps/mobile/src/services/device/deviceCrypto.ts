import * as Crypto from 'expo-crypto';

import type { Services } from '../services';

export const deviceCrypto: Pick<Services, 'createId' | 'hashText'> = {
  createId: Crypto.randomUUID,
  hashText: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
};
