import { existsSync } from 'node:fs';
import type { Storage } from '../database/open';
import { OperatorError } from '../log';
import { existingSqliteFile, refusePostgres, snapshot } from './snapshot';

export function backUp(storage: Storage, file: string): void {
  refusePostgres(storage);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  snapshot(existingSqliteFile(storage.dataDir), file);
  console.log(`Backed up to ${file}`);
}
