import type { Me } from '../../core/accounts/schema';
import type { Call, ListCall, Page } from '../../core/api/call';
import { calls, type CallName } from '../../core/api/calls';
import { before, DAY, type Instant } from '../../core/time/instants';
import { everyPage, type AnyRequest } from '../api/client';
import { HISTORY_DAYS, historyEnd, partsOf, type AnyRecord, type Contents, type ListType, type Slice } from './slices';

interface Source {
  call: CallName;
  query?: object;
}

const declaredLists = Object.entries<Call | ListCall>(calls).flatMap(([call, declared]) =>
  'lists' in declared ? [[declared.lists, { call }]] : [],
);

const SOURCES: Partial<Record<ListType, Source>> = {
  patient: { call: 'listPatients' },
  ...Object.fromEntries(declaredLists),
  alert: { call: 'listAlerts', query: { status: 'unresolved' } },
};

export const STAFF_LISTS = ['facility', ...Object.keys(SOURCES)] as ListType[];
export const STATION_LISTS: ListType[] = ['facility', 'alert'];

export async function fetchSlice(
  slice: Slice,
  request: AnyRequest,
  now: Instant,
  onMe: (me: Me) => void,
): Promise<Contents> {
  const [kind, name] = partsOf(slice);
  const pages = ({ call, query }: Source): Promise<AnyRecord[]> =>
    everyPage((after) => request<Page<AnyRecord>>(call, { id: name, query: { ...query, after } }));

  if (kind === 'chart') return request('getChart', { id: name });
  if (kind === 'history') {
    // One day more, since a period of whole days starts at midnight.
    return pages({ call: 'listReadings', query: { from: before(now, (HISTORY_DAYS + 1) * DAY), to: historyEnd(now) } });
  }
  const source = SOURCES[name as ListType];
  if (source) return pages(source);
  const me = await request<Me>('me');
  onMe(me);
  return me.facility ? [me.facility] : [];
}
