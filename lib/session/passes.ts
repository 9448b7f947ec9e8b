import type { Me } from '../../core/accounts/schema';
import type { Instant } from '../../core/time/instants';
import type { Credentials } from '../api/client';
import { vault } from '../storage';
import { secrets } from '../storage/secrets';

export const PASS_PREFIX = 'pass/1/';

/** One sign-in on this device. After a sign-out it stays until that person's entries are sent. */
export interface Pass extends Credentials {
  id: string;
  token: string;
  me: Me;
  signedOutAt?: Instant;
}

const tokenKey = (id: string): string => `token-${id}`;

export const ownerOf = ({ me }: Pass): string | undefined => me.staff?.id ?? me.facility?.id;

/** The token goes to secure storage, and the rest, which can be too long for it, to the vault. */
export async function storePass({ token, ...pass }: Pass): Promise<void> {
  await secrets.write(tokenKey(pass.id), token);
  await vault.write([[PASS_PREFIX + pass.id, pass]]);
}

export async function removePass({ id }: Pass): Promise<void> {
  await vault.remove([PASS_PREFIX + id]);
  await secrets.remove(tokenKey(id));
}

/** One that cannot be read is as good as none: its holder signs in again. */
export async function storedPasses(report: (error: unknown) => void): Promise<Pass[]> {
  const read = async (key: string): Promise<Pass | undefined> => {
    const pass = await vault.read<Omit<Pass, 'token'>>(key);
    const token = pass && (await secrets.read(tokenKey(pass.id)));
    return pass && token ? { ...pass, token } : undefined;
  };
  const passes = await Promise.all((await vault.keys(PASS_PREFIX)).map((key) => read(key).catch(report)));
  return passes.filter((pass) => pass !== undefined);
}
