import { checkAllergies, type AllergyCheck } from '../allergies/check';
import type { Allergy } from '../allergies/schema';
import { groupBy } from '../groupBy';
import { fold } from '../text/fold';
import type { Instant } from '../time/instants';
import { dateIn } from '../time/zones';
import type { Medication } from './schema';

/** Stops each order that another replaces. The server does so on arrival, but a change may still be in the outbox. */
export function withChangesApplied(orders: readonly Medication[]): Medication[] {
  const successors = new Map(orders.map((order) => [order.replacesId, order]));
  return orders.map((order) => {
    const successor = !order.stoppedAt && successors.get(order.id);
    return successor ? { ...order, stoppedAt: successor.enteredAt, stoppedBy: successor.enteredBy } : order;
  });
}

/** Neither stopped nor past its end date. An order that has yet to start is current. */
export const isCurrent = (order: Medication, now: Instant, timeZone: string): boolean =>
  order.stoppedAt === null && (order.endDate === null || order.endDate >= dateIn(now, timeZone));

export const currentOrders = (orders: readonly Medication[], now: Instant, timeZone: string): Medication[] =>
  withChangesApplied(orders).filter((order) => isCurrent(order, now, timeZone));

/** The allergies that block this medicine and that nobody has overridden. */
export const openConflicts = ({ conflictIds, overriddenIds }: Medication): string[] =>
  conflictIds.filter((allergyId) => !overriddenIds.includes(allergyId));

export const blockingIds = ({ conflicts }: AllergyCheck<Allergy>): string[] =>
  conflicts
    .filter(({ level }) => level === 'block')
    .map(({ allergy }) => allergy.id)
    .sort();

/** Flags the orders that these allergies block. The server does so on arrival, but they may still be in the outbox. */
export function withAllergiesApplied(orders: Medication[], allergies: readonly Allergy[]): Medication[] {
  if (allergies.length === 0) return orders;
  const allergiesOf = groupBy(allergies, ({ patientId }) => patientId);
  return orders.map((order) => {
    const own = allergiesOf.get(order.patientId);
    const blocking = own ? blockingIds(checkAllergies(own, order)) : [];
    if (blocking.length === 0) return order;
    return { ...order, allergyVerdict: 'block', conflictIds: [...new Set([...order.conflictIds, ...blocking])] };
  });
}

/** Without the orders that a change replaced: scheduled medicines by name, then as-needed ones. */
export function latestOfEachMedicine(orders: readonly Medication[]): Medication[] {
  const replaced = new Set(orders.map(({ seriesId, replacesId }) => `${seriesId}/${replacesId}`));
  const rank = (order: Medication): string => `${order.asNeeded ? 1 : 0}${fold(order.name)} ${order.id}`;
  return orders
    .filter(({ seriesId, id }) => !replaced.has(`${seriesId}/${id}`))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}
