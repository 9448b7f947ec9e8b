import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { secrets } from './secrets';
import type { Cipher } from './vault';

const KEY_NAME = 'storage-key';

async function findOrMakeKey(): Promise<AESEncryptionKey> {
  const stored = await secrets.read(KEY_NAME);
  if (stored) return AESEncryptionKey.import(stored, 'base64');
  const made = await AESEncryptionKey.generate();
  await secrets.write(KEY_NAME, await made.encoded('base64'));
  return made;
}

let opening: Promise<AESEncryptionKey> | null = null;

const key = (): Promise<AESEncryptionKey> =>
  (opening ??= findOrMakeKey().catch((error: unknown) => {
    opening = null;
    throw error;
  }));

/** AES-256-GCM with a fresh nonce for each value. */
export const cipher: Cipher = {
  seal: async (plain) => (await aesEncryptAsync(plain, await key())).combined(),
  unseal: async (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), await key()),
};
