import type { Records, RecordType } from '../../core/api/records';
import type { PatientScope } from '../access/visibility';
import type { Database } from '../database/schema';

export interface RecordNotice {
  about: 'record';
  type: RecordType;
  record: Records[RecordType];
  patients: PatientScope[];
}

/** What a committed write tells the sockets of every process. */
export type Notice =
  | RecordNotice
  | { about: 'scope'; facilityId: string; staffIds?: string[] }
  | { about: 'endedTokens'; hashes: string[] };

export interface NoticeListener {
  deliver: (notices: Notice[]) => void;
  /** Notices may have been missed. */
  interrupt: () => void;
}

export interface NoticeChannel {
  beforeCommit: (transaction: Database, notices: Notice[]) => Promise<void>;
  afterCommit: (notices: Notice[]) => void;
  close: () => Promise<void>;
}

export const withinProcess = ({ deliver }: NoticeListener): NoticeChannel => ({
  beforeCommit: async () => undefined,
  afterCommit: deliver,
  close: async () => undefined,
});
