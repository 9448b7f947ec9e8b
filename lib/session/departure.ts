import { Refusal } from '../../core/api/refusal';
import type { Instant } from '../../core/time/instants';
import { backoff } from '../api/backoff';
import { createClient, NO_ANSWER, type Credentials, type Request } from '../api/client';
import { Outbox } from '../outbox/outbox';
import { Sender } from '../outbox/sender';
import type { Platform } from './workspace';

/** Someone who has signed out: their shift ends, their entries go on under their own token, and then the token is ended. */
export class Departure {
  private readonly client: Request;
  private sender?: Sender;
  private drained = false;
  private over = false;
  private failures = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly platform: Platform,
    credentials: Credentials,
    /** When they signed out, for as long as the server may still count them as on shift. */
    private shiftEnd: Instant | undefined,
    private readonly onOver: () => void,
  ) {
    this.client = createClient(credentials, platform.clock, () => this.finish());
  }

  async sendEntriesOf(owner: string): Promise<void> {
    const outbox = new Outbox({ owner, vault: this.platform.vault, makeRoom: async () => false });
    await outbox.load();
    if (this.drained || this.over) return;
    this.sender = new Sender({ ...this.platform, outbox, request: this.request, onEmpty: () => this.endToken() });
    this.sender.start();
  }

  /** Also for when the same person has signed in again, and so sends what is left under a new token. */
  endToken(): void {
    this.drained = true;
    this.sender?.stop();
    clearTimeout(this.retryTimer);
    if (this.over) return;
    this.request('signOut').then(
      () => this.finish(),
      (error: unknown) => {
        if (!(error instanceof Refusal)) this.platform.report(error);
        if (!this.over) this.retryTimer = setTimeout(() => this.endToken(), backoff(this.failures++));
      },
    );
  }

  wake(): void {
    if (this.drained) this.endToken();
    else this.sender?.wake();
  }

  stop(): void {
    this.over = true;
    this.sender?.stop();
    clearTimeout(this.retryTimer);
  }

  /** The shift ends first, so that the alerts which these very entries raise go to someone who can be reached. */
  private request: Request = async (name, args) => {
    if (this.shiftEnd) {
      try {
        await this.client('setShift', { body: { on: false, signedOutAt: this.shiftEnd }, signal: args?.signal });
        this.shiftEnd = undefined;
      } catch (error) {
        // Any other refusal is not the entry's, and the next request tries again.
        if (!(error instanceof Refusal) || error.status === NO_ANSWER) throw error;
      }
    }
    return this.client(name, args);
  };

  private finish(): void {
    if (this.over) return;
    this.stop();
    this.onOver();
  }
}
