import pLimit from 'p-limit';
import type { Facility } from '../../core/accounts/schema';
import type { AnswerOf, BodyInputOf, Origin } from '../../core/api/call';
import type { Calls } from '../../core/api/calls';
import type { Records, RecordType } from '../../core/api/records';
import { Refusal } from '../../core/api/refusal';
import type { Instant } from '../../core/time/instants';
import type { ServerClock } from '../api/serverClock';
import { patientIdsOf } from '../cache/slices';
import { dependentsOf, draft, type Body, type Draft, type Entry, type WriteName } from './entry';
import type { Outbox } from './outbox';

export type Written<Name extends WriteName> = AnswerOf<Calls[Name]>;

export interface Write<Name extends WriteName> {
  /** The record that a change is about. A creation's id is in its body. */
  id?: string;
  body: BodyInputOf<Calls[Name]>;
  /** That record, where it was fetched on demand and so is not in the cache. */
  current?: Written<Name>;
}

export interface WriterParts {
  owner: string;
  outbox: Outbox;
  clock: ServerClock;
  newId: () => string;
  onSaved?: () => void;
  facility: () => Facility;
  find: <Type extends RecordType>(type: Type, id: string) => Records[Type] | undefined;
}

/** Turns what someone entered into outbox entries, and lets them mend the refused ones. */
export class Writer {
  // Each entry is built on the records as the one before left them.
  private readonly inTurn = pLimit(1);

  constructor(private readonly parts: WriterParts) {}

  saveAll<Name extends WriteName>(name: Name, writes: Write<Name>[]): Promise<Written<Name>[]> {
    const { outbox, clock, newId, onSaved } = this.parts;
    return this.inTurn(async () => {
      const origin = this.origin(clock.now());
      const common = { lot: newId(), enteredAt: origin.at, clockOffset: clock.offset, refusal: null };
      const entries = writes.map(({ id: subjectId = '', body, current }) => {
        const id = newId();
        const subject = (type: RecordType) => this.linked(type, subjectId, current as Entry['record'] | undefined);
        const drafted = draft(name, body, subject, origin);
        return { ...drafted, ...common, id, place: outbox.nextPlace(id), patients: this.patientsIn(drafted) } as Entry;
      });
      await outbox.put(entries);
      onSaved?.();
      return entries.map(({ record }) => record as Written<Name>);
    });
  }

  /** Puts refused entries back in their places in the queue. */
  retry(entries: Entry[]): Promise<void> {
    return this.parts.outbox.put(entries.map((entry) => ({ ...entry, refusal: null })));
  }

  /** Like `retry`, with other bodies, which pass through the same rules as new entries. */
  async correct(entries: Entry[], corrected: (entry: Entry) => Body): Promise<void> {
    const { outbox, newId } = this.parts;
    const redrafted = entries.map((entry) => {
      const subject = (type: RecordType) => this.linked(type, entry.record.id, entry.record);
      const drafted = draft(entry.call, corrected(entry), subject, this.origin(entry.enteredAt));
      return { ...entry, ...drafted, id: newId(), refusal: null } as Entry;
    });
    await outbox.put(redrafted);
  }

  /** Also discards the entries that depend on these. */
  discard(entries: Entry[]): Promise<void> {
    const { outbox } = this.parts;
    const dependents = entries.flatMap((entry) => dependentsOf(entry, outbox.state.getState()));
    // Dependents go first, so that an interruption cannot release them.
    return outbox.remove([...dependents.reverse(), ...entries], { sent: false });
  }

  private patientsIn({ record }: Draft): Entry['patients'] {
    const patients = 'dob' in record ? [record] : patientIdsOf(record).map((id) => this.parts.find('patient', id));
    return patients.flatMap((patient) => (patient ? [{ name: patient.name, room: patient.room }] : []));
  }

  private linked<Type extends RecordType>(type: Type, id: string, otherwise?: Records[Type]): Records[Type] {
    const record = this.parts.find(type, id) ?? otherwise;
    if (!record) throw new Refusal('not_found', { status: 404 });
    return record;
  }

  private origin(at: Instant): Origin {
    const { owner, facility, clock } = this.parts;
    return { staffId: owner, facility: facility(), at, now: clock.now(), linked: (type, id) => this.linked(type, id) };
  }
}
