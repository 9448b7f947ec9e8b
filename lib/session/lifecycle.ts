import pLimit from 'p-limit';
import type { Me, SignedIn } from '../../core/accounts/schema';
import { restoreServerAddress, serverAddress } from '../api/address';
import { createClient } from '../api/client';
import { clearCaches } from '../cache/shelf';
import { Departure } from './departure';
import { ownerOf, PASS_PREFIX, removePass, storedPasses, storePass, type Pass } from './passes';
import { platform } from './platform';
import { sessionStore } from './store';
import { keepClock } from './storedClock';
import { watchDevice } from './watchDevice';
import { Workspace } from './workspace';

type Task = () => unknown;

const { report } = platform;
const inTurn = pLimit(1);
const tasks = { signIn: new Set<Task>(), signOut: new Set<Task>() };
const departures = new Map<string, { owner?: string; departure: Departure }>();
let active: { pass: Pass; workspace: Workspace | null } | null = null;
let opened: Promise<void> | null = null;

function register(list: Set<Task>, task: Task): () => void {
  list.add(task);
  return () => void list.delete(task);
}

/** Runs when a member of staff signs in or founds a facility, and not when the app merely starts. */
export const onSignIn = (task: Task): (() => void) => register(tasks.signIn, task);

/** For what must not reach the next person. It also runs when the server or another tab has ended the session. */
export const beforeSignOut = (task: Task): (() => void) => register(tasks.signOut, task);

const runAll = (list: Set<Task>): Promise<unknown> =>
  Promise.all([...list].map((task) => Promise.resolve().then(task).catch(report)));

async function activate(pass: Pass): Promise<void> {
  const { staff, facility } = pass.me;
  const onSignedOut = (): void => void inTurn(() => expire(pass)).catch(report);
  const onMe = (me: Me): void => void inTurn(() => noteMe(pass, me)).catch(report);
  const request = createClient(pass, platform.clock, onSignedOut);
  for (const { owner, departure } of departures.values()) if (owner === ownerOf(pass)) departure.endToken();
  const workspace =
    facility && new Workspace(platform, { staff, facility, credentials: pass, request, onMe, onSignedOut });
  await workspace?.open();
  active = { pass, workspace };
  const status = staff ? 'staff' : facility ? 'station' : 'noFacility';
  sessionStore.setState({ status, me: pass.me, expiredEmail: null, request, ...(workspace && { workspace }) });
}

async function deactivate(expiredEmail: string | null = null): Promise<void> {
  if (active) await runAll(tasks.signOut);
  const closing = active?.workspace;
  active = null;
  sessionStore.setState({ status: 'signedOut', me: null, expiredEmail, request: null });
  await closing?.close();
}

async function noteMe({ id }: Pass, me: Me): Promise<void> {
  if (active?.pass.id !== id || JSON.stringify(me) === JSON.stringify(active.pass.me)) return;
  // Another tab may just have signed out, which storing the pass again would undo.
  if (!(await storedPasses(report)).some((stored) => stored.id === id && !stored.signedOutAt)) return;
  const joined = !active.pass.me.facility && me.facility;
  active.pass = { ...active.pass, me };
  await storePass(active.pass);
  if (!joined) return sessionStore.setState({ me });
  await activate(active.pass);
  void runAll(tasks.signIn);
}

/** The outbox stays, and goes on when its author next signs in. */
async function expire(pass: Pass): Promise<void> {
  if (active?.pass.id !== pass.id) return;
  await deactivate(pass.me.email);
  await Promise.all([removePass(pass), clearCaches(platform.vault)]);
}

function seeOff(pass: Pass): void {
  const owner = ownerOf(pass);
  const departure = new Departure(platform, pass, pass.me.staff ? pass.signedOutAt : undefined, () => {
    removePass(pass).then(() => departures.delete(pass.id), report);
  });
  departures.set(pass.id, { owner, departure });
  if (!owner || (active && ownerOf(active.pass) === owner)) departure.endToken();
  else departure.sendEntriesOf(owner).catch(report);
}

async function retire(pass: Pass): Promise<void> {
  const retired = { ...pass, signedOutAt: platform.clock.now() };
  // On a full disk it is removed instead, since the next start must not sign its holder in.
  await storePass(retired).catch(() => removePass(pass));
  seeOff(retired);
}

async function leave(): Promise<void> {
  if (!active) return;
  const { pass } = active;
  await deactivate();
  await clearCaches(platform.vault).catch(report);
  await retire(pass);
}

/** Follows the disk: at the start, and when another tab has signed in or out. */
async function followStoredPasses(): Promise<void> {
  const passes = await storedPasses(report);
  const current = passes.find(({ signedOutAt }) => !signedOutAt);
  const unchanged = active && current?.id === active.pass.id && ownerOf(current) === ownerOf(active.pass);
  if (!unchanged) {
    if (active || !current) await deactivate(sessionStore.getState().expiredEmail);
    await (current ? activate(current) : clearCaches(platform.vault));
  }
  for (const pass of passes) if (pass.signedOutAt && !departures.has(pass.id)) seeOff(pass);
}

/** Restores the last session from disk, with or without a network. */
export function openSession(): Promise<void> {
  return (opened ??= inTurn(async () => {
    await Promise.all([restoreServerAddress(), keepClock()]).catch(report);
    await followStoredPasses().catch((error: unknown) => {
      report(error);
      return deactivate();
    });
    platform.tabs.onWriteElsewhere(PASS_PREFIX, () => void inTurn(followStoredPasses).catch(report));
    watchDevice({
      workspace: () => active?.workspace ?? null,
      onNetworkBack: () => departures.forEach(({ departure }) => departure.wake()),
    });
  }));
}

/** Takes the answer of a sign-in call. Whoever was signed in before is signed out. */
export function signIn({ token, ...me }: SignedIn): Promise<void> {
  return inTurn(async () => {
    await leave();
    // Another tab's sign-in, or one that could not be read at the start, must not come back in place of this one.
    for (const other of await storedPasses(report)) if (!other.signedOutAt) await retire(other);
    const pass = { id: platform.newId(), address: serverAddress(), token, me };
    await storePass(pass);
    await activate(pass);
    if (me.staff) void runAll(tasks.signIn);
  });
}

export const signOut = (): Promise<void> => inTurn(leave);

/** After a call that changes the account, such as creating a facility or setting a password. */
export async function reloadMe(): Promise<void> {
  const pass = active?.pass;
  const me = await sessionStore.getState().request?.('me');
  if (pass && me) await inTurn(() => noteMe(pass, me));
}
