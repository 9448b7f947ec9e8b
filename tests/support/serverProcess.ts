import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { eventually, newFacility, signIn, TestClient } from './client';

export const COMMAND = resolve('dist/server/cli.mjs');

/** The built command as its own process on a free port, with real codes read from its output. */
export async function spawnServer(
  env: Record<string, string | undefined>,
  args = [COMMAND, 'serve'],
  program = process.execPath,
) {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, PORT: '0', ...env } });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const url = await eventually(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${output}`);
    return /Open (\S+)/.exec(output)?.[1];
  }, 90_000);

  const server = {
    url,
    pid: child.pid!,
    output: () => output,
    now: (offset = 0) => new Date(Date.now() + offset).toISOString(),
    async codeFor(email: string) {
      const seen = output.length;
      await server.client().call('requestCode', { body: { email } });
      return eventually(() => /^ (\d{6})/.exec(output.slice(seen).split(email)[1] ?? '')?.[1]);
    },
    client: (token?: string): TestClient => new TestClient(server, token),
    signIn: (email: string): Promise<TestClient> => signIn(server, email),
    newFacility: (fields = {}): Promise<TestClient> => newFacility(server, fields),
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
  return server;
}
