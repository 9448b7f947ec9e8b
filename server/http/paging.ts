import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page } from '../../core/api/call';
import { Refusal } from '../../core/api/refusal';
import type { Instant } from '../../core/time/instants';

/** A page holds only rows that sort before this time and id. */
export type Bound = [time: Instant, id: string];

const END_OF_TIME = '9999';

export const cursorOf = <Field extends string>(last: Record<Field | 'id', string>, field: Field): string =>
  `${last[field]}_${last.id}`;

/** The earlier of a cursor and the excluded end of a period. */
export function boundOf(cursor: string | undefined, to: Instant = END_OF_TIME): Bound {
  if (!cursor) return [to, ''];
  const [time = '', id] = cursor.split('_');
  if (!id) throw new Refusal('invalid', { field: 'after' });
  return time < to ? [time, id] : [to, ''];
}

/** Pages by time and id, newest first, so that a page costs the same however deep it lies. */
export function newestFirst<Field extends string>(
  field: Field,
  size: number,
): {
  select: <DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    bound?: Bound,
  ) => SelectQueryBuilder<DB, Table, Row>;
  pageOf: <Item extends Record<Field | 'id', string>>(rows: Item[]) => Page<Item>;
} {
  const [time, id] = [sql.ref(field), sql.ref('id')];
  return {
    select(query, bound) {
      const ordered = query
        .orderBy(time, 'desc')
        .orderBy(id, 'desc')
        .limit(sql.lit(size + 1));
      return bound ? ordered.where(sql<boolean>`(${time}, ${id}) < (${sql.join(bound)})`) : ordered;
    },
    pageOf(rows) {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return { items: rows.slice(0, size), next: last ? cursorOf(last, field) : null };
    },
  };
}
