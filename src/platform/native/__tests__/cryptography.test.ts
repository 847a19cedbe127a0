import { cryptography } from '../cryptography';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm, data) => jest.requireActual('node:crypto').subtle.digest(algorithm, data),
}));

it('returns the SHA-256 as zero-padded lower-case hexadecimal', async () => {
  const abc = new Uint8Array([0x61, 0x62, 0x63]);

  expect(await cryptography.computeSha256(abc)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
