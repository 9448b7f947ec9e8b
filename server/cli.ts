#!/usr/bin/env node
import { program } from 'commander';
import { fileURLToPath } from 'node:url';
import { description, version } from '../package.json';
import { codeOf } from './database/failures';
import { OperatorError } from './log';
import type { Settings } from './settings';

// Each command imports its own code, so that the small ones start at once.
const settings = async (): Promise<Settings> =>
  (await import('./settings')).readSettings(process.env, fileURLToPath(new URL('../web', import.meta.url)));

// The database and its backups hold health records.
process.umask(0o077);

program.name('diabetes-care').description(description).version(version).showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the app')
  .addHelpText('after', '\nSettings: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, MAIL_FROM, TLS_CERT, TLS_KEY')
  .action(async () => {
    const [{ createServer }, { serveUntilStopped }] = await Promise.all([import('./app'), import('./serve')]);
    const chosen = await settings();
    await serveUntilStopped(await createServer(chosen), chosen);
  });

program
  .command('demo')
  .description('serve a throw-away facility with fictional residents')
  .action(async () => (await import('./demo/run')).runDemo(await settings()));

program
  .command('backup')
  .description('copy the SQLite database in DATA_DIR to a new file, also while the server runs')
  .argument('<file>')
  .action(async (file: string) => (await import('./operations/backup')).backUp(await settings(), file));

program
  .command('restore')
  .description('replace the SQLite database in DATA_DIR with a backup, keeping a copy of what was there')
  .argument('<file>')
  .action(async (file: string) => (await import('./operations/restore')).restore(await settings(), file));

program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR into the empty database at DATABASE_URL')
  .action(async () => (await import('./operations/move')).moveToPostgres(await settings()));

program
  .command('decode')
  .description('print one Bluetooth packet as JSON')
  .argument('<characteristic>', '2A18, 2A34, 2A35 or 2A9D')
  .argument('<hex...>', "the packet's bytes")
  .action(async (characteristic: string, hex: string[]) => {
    const { decodePacket } = await import('../core/bluetooth/decode');
    try {
      console.log(JSON.stringify(decodePacket(characteristic, hex.join(' ')), null, 2));
    } catch (error) {
      throw new OperatorError((error as Error).message);
    }
  });

try {
  await program.parseAsync();
} catch (error) {
  // A failure with a code comes from the system or the database, and its message says more than its stack.
  console.error(error instanceof OperatorError || codeOf(error) ? (error as Error).message : error);
  process.exitCode = 1;
}
