import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../adapters';

export const cryptography: Cryptography = {
  createUuid: () => randomUUID(),

  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
    return bytesToHex(new Uint8Array(hash));
  },
};
