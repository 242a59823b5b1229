import { createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto';

/** The functions of expo-crypto, implemented with Node's. */
export const nodeCrypto = {
  randomUUID: () => randomUUID(),
  getRandomBytes: (byteCount: number) => Uint8Array.from(randomBytes(byteCount)),
  getRandomValues: (array: Uint8Array) => randomFillSync(array),
  digest: async (algorithm: string, data: ArrayBuffer | Uint8Array) =>
    Uint8Array.from(createHash(algorithm).update(new Uint8Array(data)).digest()).buffer,
  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('hex'),
};
