import type { CareServer } from './app';
import { codeOf } from './database/failures';
import { OperatorError } from './log';
import type { Settings } from './settings';
import { startSweeping } from './sweeper';

/** Listens and sweeps until the process is told to stop, then finishes the requests in hand. */
export async function serveUntilStopped({ app, services }: CareServer, { port, host }: Settings): Promise<void> {
  const stopRequested = new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
  try {
    const address = await app.listen({ port, host }).catch((error: unknown) => {
      const cause = codeOf(error) === 'EADDRINUSE' ? 'it is in use' : codeOf(error);
      throw new OperatorError(`Cannot listen on HOST ${host}, PORT ${port}: ${cause}.`);
    });
    const stopSweeping = startSweeping(services);
    console.log(`Diabetes Care is ready. Open ${address}`);
    if (services.mail.codesGoTo === 'terminal') console.log('SMTP_URL is not set, so sign-in codes are printed here.');
    await stopRequested;
    await stopSweeping();
  } finally {
    await app.close();
  }
}
