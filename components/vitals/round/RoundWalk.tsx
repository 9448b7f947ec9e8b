import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { PatientRow } from '../../../core/patients/schema';
import { nextAfter, stopsOf, type Round } from '../../../core/vitals/round';
import { formatReading } from '../../../core/vitals/wording';
import { useRecords } from '../../../lib/cache';
import { haptics } from '../../../lib/haptics';
import { useWording } from '../../../lib/wording';
import { Banner, Button, confirm, confirmDiscard, goBack, ProgressBar, Screen, Text, useLeaveGuard } from '../../kit';
import { LowGlucoseSheet } from '../LowGlucoseStep';
import { callsForLowStep } from '../useReadingEntry';
import { BLANK_DRAFT, useMeasurementDraft } from '../useMeasurementDraft';
import { RoundEntry } from './RoundEntry';
import { setRound } from './roundStore';
import { StopList } from './StopList';

export function RoundWalk({ round }: { round: Round }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { metric, context, currentId } = round;
  const patients = useRecords('patient').data;
  const stops = useMemo(() => stopsOf(round, patients), [round, patients]);
  const current = stops.find(({ patient }) => patient.id === currentId)?.patient;
  const done = stops.filter(({ reading }) => reading).length;
  const [lastSaved, setLastSaved] = useState('');
  const [low, setLow] = useState<PatientRow>();
  const [fieldsHeight, setFieldsHeight] = useState(0);

  const blank = { ...BLANK_DRAFT, metric, context };
  const form = useMeasurementDraft(currentId ?? '', blank, (reading) => {
    haptics.success();
    setLastSaved(t('vitals.round.justSaved', { name: current?.name, reading: formatReading(reading, wording) }));
    if (callsForLowStep(reading)) setLow(current);
    const taken = { ...round.taken, [reading.patientId]: reading };
    setRound({ ...round, taken, currentId: nextAfter(stops, reading.patientId) });
  });
  useLeaveGuard(form.dirty && !form.busy && current !== undefined);

  // Digits typed for one patient must never be saved for another.
  const clear = useEffectEvent(() => form.reset(blank));
  useLayoutEffect(() => clear(), [currentId]);
  const raiseKeypad = useEffectEvent(() => form.focus('value1'));
  useEffect(() => (low ? Keyboard.dismiss() : raiseKeypad()), [currentId, low]);

  async function moveOn(changes: Partial<Round>): Promise<void> {
    if (form.dirty && current && !(await confirmDiscard(t))) return;
    setRound({ ...round, ...changes });
  }

  async function end(): Promise<void> {
    const left = stops.length - done;
    const question = { title: t('vitals.round.endTitle'), message: t('vitals.round.endMessage', { count: left }) };
    if (current && !(await confirm({ ...question, confirmLabel: t('vitals.round.end') }))) return;
    form.reset(blank);
    setRound(null);
    goBack();
  }

  const progress = t('vitals.round.progress', { done, total: stops.length });
  const subtitle = [
    current && t('common.room', { room: current.room }),
    metric === 'glucose' ? t(`vitals.context.${context}`) : t(`vitals.metric.${metric}`),
    progress,
  ];
  const header = (
    <View className="gap-3">
      <ProgressBar label={progress} fraction={done / stops.length} />
      {lastSaved ? (
        <Text role="status" size="caption" color="primary" bold className="px-1">
          {lastSaved}
        </Text>
      ) : null}
      {current ? (
        <RoundEntry patient={current} form={form} onFieldsHeight={setFieldsHeight} />
      ) : done === stops.length ? (
        <Banner tone="success" title={t('vitals.round.complete')} />
      ) : (
        <Banner message={t('vitals.round.chooseNext')} />
      )}
    </View>
  );

  const footer = current ? (
    <>
      {form.error ? <Banner tone="danger" message={form.error} /> : null}
      <View className="flex-row gap-2">
        <Button
          compact
          variant="secondary"
          label={t('vitals.round.skip')}
          onPress={() => moveOn({ skipped: [...round.skipped, current.id], currentId: nextAfter(stops, current.id) })}
        />
        <Button className="flex-1" label={t('vitals.round.saveAndNext')} busy={form.busy} onPress={form.submit} />
      </View>
    </>
  ) : (
    <Button label={t('vitals.round.finish')} onPress={end} />
  );

  return (
    <Screen
      scroll={false}
      // The header never scrolls, so the name and the room stay in view however little space the keypad leaves.
      title={current?.name ?? t('vitals.round.title')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={current && <Button compact variant="quiet" label={t('vitals.round.stop')} onPress={end} />}
      footer={footer}
    >
      <StopList
        stops={stops}
        currentId={currentId}
        header={header}
        fieldsHeight={fieldsHeight}
        onChoose={(id) => id !== currentId && moveOn({ currentId: id })}
      />
      {low && (
        <LowGlucoseSheet
          patient={low}
          title={t('vitals.low.sheetTitle')}
          doneLabel={t('vitals.round.next')}
          onClose={() => setLow(undefined)}
        />
      )}
    </Screen>
  );
}
