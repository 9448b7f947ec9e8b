import { router, useIsFocused } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { HISTORY_DAYS } from '../../core/medicines/history';
import type { Instant } from '../../core/time/instants';
import { addDays, dateIn, type CalendarDate } from '../../core/time/zones';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import {
  AddButton,
  Banner,
  Button,
  EmptyState,
  List,
  Loaded,
  Screen,
  SearchField,
  Segments,
  Stepper,
  toggled,
} from '../kit';
import { DoseSheet, type DoseChoice } from '../medicines/DoseSheet';
import { InexactRemindersWarning } from '../medicines/ReminderSettings';
import { useAllCare } from '../medicines/useAllCare';
import { useLasting } from '../offline/useLasting';
import { AgendaRow } from './AgendaRow';
import { DAYS_IN, useAgenda, type AgendaView } from './useAgenda';

const SPANS = ['day', 'week'] as const;
const SEARCH_FROM_PATIENTS = 8;

interface AgendaListProps {
  view: AgendaView;
  now: Instant;
  onChange: (changes: Partial<AgendaView>) => void;
  onDose: (dose: DoseChoice) => void;
}

/** Memoised, so that opening a dose does not redraw the agenda behind it. */
const AgendaList = memo(function AgendaList({ view, now, onChange, onDose }: AgendaListProps): ReactNode {
  const { t } = useWording();
  const care = useAllCare();
  const items = useAgenda(care, view, now);
  const unknown = care.unknownIds.size;
  const lacksMarks = useLasting(unknown > 0);
  if (care.status !== 'ready') return <Loaded query={{ ...care, data: null }}>{() => null}</Loaded>;

  const searchable = care.records.patients.length >= SEARCH_FROM_PATIENTS;
  return (
    <>
      {searchable && (
        <SearchField
          label={t('medicines.schedule.search')}
          value={view.search}
          onChange={(search) => onChange({ search })}
          className="px-4 pb-1"
        />
      )}
      <List
        key={`${view.first} ${view.span}`}
        data={items}
        extraData={now}
        renderItem={({ item }) => (
          <AgendaRow
            item={item}
            unknownIds={care.unknownIds}
            now={now}
            onDose={onDose}
            onToggle={(key) => onChange({ toggled: toggled(view.toggled, key) })}
          />
        )}
        ListHeaderComponentClassName="gap-2"
        ListHeaderComponent={
          <>
            <InexactRemindersWarning />
            {lacksMarks && <Banner tone="warning" message={t('medicines.schedule.marksUnknown', { count: unknown })} />}
          </>
        }
        ListEmptyComponent={
          view.search.trim() ? (
            <EmptyState icon="search" title={t('medicines.schedule.noMatch')} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('medicines.schedule.nothing')}
              message={t('medicines.schedule.nothingHint')}
            />
          )
        }
        ListFooterComponent={
          items.at(-1)?.kind === 'earlier' ? (
            <EmptyState icon="moon-outline" title={t('medicines.schedule.nothingMore')} />
          ) : null
        }
      />
    </>
  );
});

export function ScheduleScreen(): ReactNode {
  const { t, day, date, facility } = useWording();
  const now = useNow();
  const isFocused = useIsFocused();
  const today = dateIn(now, facility.timeZone);
  // With no date chosen, the agenda follows the calendar over midnight.
  const [chosen, setChosen] = useState<CalendarDate | null>(null);
  const [settings, setSettings] = useState<Omit<AgendaView, 'first'>>({ span: 'day', search: '', toggled: [] });
  const [marking, setMarking] = useState<DoseChoice | null>(null);

  const { span } = settings;
  const first = chosen ?? today;
  const days = DAYS_IN[span];
  // The device holds no older marks.
  const earliest = addDays(today, -HISTORY_DAYS);
  const view = useMemo(() => ({ ...settings, first }), [settings, first]);
  const change = useCallback(
    (changes: Partial<AgendaView>) => setSettings((current) => ({ ...current, ...changes })),
    [setSettings],
  );
  const show = (next: CalendarDate): void => setChosen(next === today ? null : next > earliest ? next : earliest);
  const shown =
    span === 'day'
      ? day(first, now)
      : `${date(first, 'dayAndMonth')} – ${date(addDays(first, days - 1), 'dayAndMonth')}`;

  return (
    <Screen
      tab
      scroll={false}
      title={t('kit.tabs.schedule')}
      actions={chosen && <Button compact variant="soft" label={t('common.today')} onPress={() => setChosen(null)} />}
      floating={<AddButton label={t('events.add')} onPress={() => router.push(`/events/new?date=${first}`)} />}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 pb-1 pl-1 pr-4">
        <Stepper
          span={span}
          shown={shown}
          atEarliest={first <= earliest}
          onStep={(direction) => show(addDays(first, direction * days))}
          className="grow-[9]"
        />
        <Segments
          label={t('medicines.schedule.span')}
          options={SPANS.map((value) => ({ value, label: t(`medicines.schedule.${value}`) }))}
          value={span}
          onChange={(next) => change({ span: next, toggled: [] })}
          className="ml-3 grow"
        />
      </View>
      {/* A tab stays mounted, and would otherwise work out the agenda after every reading. */}
      {isFocused && <AgendaList view={view} now={now} onChange={change} onDose={setMarking} />}
      {marking && <DoseSheet {...marking} onClose={() => setMarking(null)} />}
    </Screen>
  );
}
