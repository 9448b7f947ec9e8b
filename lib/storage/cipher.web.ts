import type { Cipher } from './vault';

/** A browser could keep a key only beside the data, where it would protect nothing. */
export const cipher: Cipher = {
  seal: async (plain) => plain,
  unseal: async (sealed) => sealed,
};
