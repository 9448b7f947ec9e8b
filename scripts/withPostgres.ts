// Usage: tsx scripts/withPostgres.ts COMMAND…
// Runs a command with DATABASE_URL: the one that is set, or else that of a throw-away PostgreSQL on loopback.
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';
const [command = '', ...args] = process.argv.slice(2);

function runCommand(DATABASE_URL: string): void {
  process.exitCode = spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, DATABASE_URL } }).status ?? 1;
}

function postgresPrograms(): string {
  const debian = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin'))
    : [];
  const onPath: string[] = process.env.PATH?.split(delimiter) ?? [];
  const folder = [...onPath, ...debian].find((it) => existsSync(join(it, 'initdb')));
  if (!folder) throw new Error('Install PostgreSQL, or set DATABASE_URL to a server whose role may create databases.');
  return folder;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function runWithOwnServer(): Promise<void> {
  const programs = postgresPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'diabetes-care-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...flags: string[]): unknown =>
    execFileSync(join(programs, program), ['-D', 'data', ...flags], { ...user, cwd: folder });

  const [password, port] = [randomUUID(), await freePort()];
  writeFileSync(join(folder, 'password'), password);
  run('initdb', '--username=care', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', '--no-locale');
  run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`);
  try {
    runCommand(`postgres://care:${password}@127.0.0.1:${port}/postgres`);
  } finally {
    run('pg_ctl', 'stop', '-m', 'immediate');
    rmSync(folder, { recursive: true });
  }
}

if (process.env.DATABASE_URL) runCommand(process.env.DATABASE_URL);
else void runWithOwnServer();
