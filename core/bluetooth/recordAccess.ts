import { decodeWith } from './packet';

/** The Record Access Control Point's opcodes. The one that deletes records is left out, so nothing can send it. */
export const OPCODE = { report: 1, count: 4, countAnswer: 5, outcome: 6 } as const;
export const OPERATOR = { all: 1, atLeast: 3 } as const;
export const OUTCOME = {
  success: 1,
  opcodeUnsupported: 2,
  operatorUnsupported: 4,
  noRecords: 6,
  notCompleted: 8,
} as const;
const BY_SEQUENCE = 1;

/** Asks for every record, or for those from that sequence number on. */
export const recordRequest = (action: 'report' | 'count', from: number | null): Uint8Array =>
  from === null
    ? Uint8Array.of(OPCODE[action], OPERATOR.all)
    : Uint8Array.of(OPCODE[action], OPERATOR.atLeast, BY_SEQUENCE, from & 0xff, from >> 8);

export type RecordAnswer = { to: 'count'; count: number | null } | { to: 'report'; outcome: number };

export const decodeRecordAnswer = (bytes: Uint8Array): RecordAnswer | null =>
  decodeWith(bytes, (packet): RecordAnswer | null => {
    const opcode = packet.u8();
    packet.take(1);
    if (opcode === OPCODE.countAnswer) return { to: 'count', count: packet.u16() };
    if (opcode !== OPCODE.outcome) return null;
    const [request, outcome] = [packet.u8(), packet.u8()];
    return request === OPCODE.count ? { to: 'count', count: null } : { to: 'report', outcome };
  });
