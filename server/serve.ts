import type { CareServer } from './app';
import { codeOf } from './database/failures';
import { OperatorError } from './log';
import type { Settings } from './settings';
import { startSweeping } from './sweeper';

const IDLE_CHECK_MS = 50;
const CLOSING_GRACE_MS = 5000;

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
    // A kept-alive connection that was busy at this moment would otherwise be left open for over a minute.
    const closingIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => {
      app.server.closeAllConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, CLOSING_GRACE_MS);
    await app.close();
    clearInterval(closingIdle);
    clearTimeout(deadline);
  }
}
