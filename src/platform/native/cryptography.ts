import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Cryptography } from '../adapters';

export const cryptography: Cryptography = {
  createUuid: () => randomUUID(),

  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
    return z.util.uint8ArrayToHex(new Uint8Array(hash));
  },
};
