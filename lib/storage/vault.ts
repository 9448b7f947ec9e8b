import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import pLimit from 'p-limit';

const PACKED_AT_ONCE = 8;

/** The part of AsyncStorage that the app relies on. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Cipher {
  seal(plain: Uint8Array): Promise<Uint8Array>;
  unseal(sealed: Uint8Array): Promise<Uint8Array>;
}

/** Values as compressed, sealed JSON. */
export class Vault {
  constructor(
    readonly store: KeyValueStore,
    private readonly cipher: Cipher,
  ) {}

  async pack(value: unknown): Promise<string> {
    return fromByteArray(await this.cipher.seal(deflateSync(strToU8(JSON.stringify(value)), { level: 4 })));
  }

  async unpack<Value>(packed: string): Promise<Value> {
    return JSON.parse(strFromU8(inflateSync(await this.cipher.unseal(toByteArray(packed))))) as Value;
  }

  async read<Value>(key: string): Promise<Value | null> {
    const packed = await this.store.getItem(key);
    return packed === null ? null : this.unpack<Value>(packed);
  }

  async write(pairs: [key: string, value: unknown][]): Promise<void> {
    // The screen can draw while the cipher works, so a thousand values are not all compressed in one go.
    const inTurn = pLimit(PACKED_AT_ONCE);
    const packed = pairs.map(([key, value]) =>
      inTurn(async (): Promise<[string, string]> => [key, await this.pack(value)]),
    );
    await this.store.multiSet(await Promise.all(packed));
  }

  async keys(prefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async remove(keys: string[]): Promise<void> {
    // AsyncStorage rejects an empty list.
    if (keys.length > 0) await this.store.multiRemove(keys);
  }
}
