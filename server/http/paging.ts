import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page } from '../../core/api/call';
import { Refusal } from '../../core/api/refusal';

export const cursorOf = <Field extends string>(last: Record<Field | 'id', string>, field: Field): string =>
  `${last[field]}_${last.id}`;

/** Pages by time and id, newest first, so that a page costs the same however deep it lies. */
export function newestFirst<Field extends string>(
  field: Field,
  size: number,
): {
  select: <DB, Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    after: string | undefined,
  ) => SelectQueryBuilder<DB, Table, Row>;
  pageOf: <Item extends Record<Field | 'id', string>>(rows: Item[]) => Page<Item>;
} {
  const [time, id] = [sql.ref(field), sql.ref('id')];
  return {
    select(query, after) {
      const ordered = query
        .orderBy(time, 'desc')
        .orderBy(id, 'desc')
        .limit(size + 1);
      if (!after) return ordered;
      const [lastTime, lastId] = after.split('_');
      if (!lastId) throw new Refusal('invalid', { field: 'after' });
      return ordered.where(sql<boolean>`${time} <= ${lastTime} and (${time} < ${lastTime} or ${id} < ${lastId})`);
    },
    pageOf(rows) {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return { items: rows.slice(0, size), next: last ? cursorOf(last, field) : null };
    },
  };
}
