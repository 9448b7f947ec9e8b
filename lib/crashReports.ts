import { sendToCrashlytics } from './crashlytics';

/** Records a fault of the app's own, as opposed to a refusal that the user can act on. */
export function reportFault(error: unknown): void {
  console.error('Fault:', error);
  sendToCrashlytics(error);
}
