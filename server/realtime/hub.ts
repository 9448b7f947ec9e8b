import type { WebSocket } from 'ws';
import type { Staff } from '../../core/accounts/schema';
import type { Alert } from '../../core/alerts/schema';
import { SOCKET_SIGNED_OUT } from '../../core/api/records';
import type { Viewer } from '../access/actors';
import { facilityIdOf, viewOf } from '../access/visibility';
import type { Notice, NoticeListener, RecordNotice } from './notices';

export interface Connection {
  socket: WebSocket;
  viewer: Viewer;
}

const SERVICE_RESTART = 1012;
/** A phone this far behind is dropped; it fetches afresh when it reconnects. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const SCOPE_MESSAGE = JSON.stringify({ type: 'scope' });

/** This process's sockets, by facility. */
export class Hub implements NoticeListener {
  readonly #byFacility = new Map<string, Set<Connection>>();

  join(connection: Connection): void {
    const { id } = connection.viewer.facility;
    const connections = this.#byFacility.get(id) ?? new Set();
    this.#byFacility.set(id, connections.add(connection));
    connection.socket.once('close', () => connections.delete(connection));
  }

  deliver = (notices: Notice[]): void => {
    for (const notice of notices) {
      if (notice.about === 'record') this.#sendRecord(notice);
      else if (notice.about === 'endedTokens') {
        for (const { socket, viewer } of this.#all()) {
          if (notice.hashes.includes(viewer.token.hash)) socket.close(SOCKET_SIGNED_OUT);
        }
      } else {
        for (const { socket, viewer } of this.#byFacility.get(notice.facilityId) ?? []) {
          if (viewer.kind === 'staff' && (notice.staffIds?.includes(viewer.staff.id) ?? true))
            socket.send(SCOPE_MESSAGE);
        }
      }
    }
  };

  interrupt = (): void => {
    for (const { socket } of this.#all()) socket.close(SERVICE_RESTART);
  };

  #all(): Connection[] {
    return [...this.#byFacility.values()].flatMap((connections) => [...connections]);
  }

  #sendRecord({ type, record, patients }: RecordNotice): void {
    const event = type === 'alert' && (record as Alert).kind === 'fall' ? 'fall' : type;
    const message = (data: object): string => JSON.stringify({ type: event, data });
    let whole: string | undefined;
    for (const { socket, viewer } of this.#byFacility.get(facilityIdOf(record, patients)) ?? []) {
      if (type === 'staff' && viewer.kind === 'staff' && viewer.staff.id === record.id) viewer.staff = record as Staff;
      const view = viewOf(viewer, type, record, patients);
      if (!view) continue;
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(view === record ? (whole ??= message(record)) : message(view));
    }
  }
}
