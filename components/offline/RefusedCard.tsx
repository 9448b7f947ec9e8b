import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeProblem } from '../../core/api/refusal';
import { formatReading } from '../../core/vitals/wording';
import { recordNow } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { discardEntries, retryEntries, useOutbox, type Entry } from '../../lib/outbox';
import { dependentsOf } from '../../lib/outbox/entry';
import { useWording } from '../../lib/wording';
import { attempt, Banner, Button, Card, confirm, Text } from '../kit';
import { detailsOf, kindOf, patientsOf, summaryOf, type Lot, type NameOf } from './describeEntry';
import { correctableFields } from './entryFields';
import { isOvertaken, placeOf, remedyFor, type Remedy } from './remedies';

const MOST_LISTED = 3;

const nameOf: NameOf = (type, id) => recordNow(type, id)?.name;

function EntryLines({ entries, line }: { entries: Entry[]; line: (entry: Entry) => string[] }): ReactNode {
  const { t } = useWording();
  const lines = entries.slice(0, MOST_LISTED).map((entry) => line(entry).filter(Boolean).join(' · '));
  if (entries.length > MOST_LISTED) lines.push(t('offline.notSaved.andMore', { count: entries.length - MOST_LISTED }));
  return (
    <Text size="caption" color="muted">
      {lines.join('\n')}
    </Text>
  );
}

export function RefusedCard({ lot, onCorrect }: { lot: Lot; onCorrect: (entry: Entry) => void }): ReactNode {
  const wording = useWording();
  const { t, moment } = wording;
  const now = useNow();
  const [entry] = lot;
  const held = dependentsOf(entry, useOutbox());
  const kind = kindOf(entry, wording);
  const summary =
    lot.length > 1 ? t('offline.notSaved.meterReadings', { count: lot.length }) : summaryOf(entry, wording, nameOf);
  const patients = patientsOf(entry, wording);
  const outOfScope = entry.refusal?.code === 'not_found';
  const canCorrect = !outOfScope && !isOvertaken(entry) && correctableFields(entry, wording).length > 0;
  const remedy = remedyFor(lot, held);
  const place = placeOf(entry);
  const ofMeter = entry.type === 'device' && held.some(({ type }) => type === 'reading');
  const details = detailsOf(entry, wording);
  const meterLine = (listed: Entry): string[] =>
    listed.type === 'reading' ? [formatReading(listed.record, wording), moment(listed.record.takenAt, now)] : [];
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: t('offline.notSaved.action', { action: label, entry: summary || kind }),
  });

  async function mend({ name, apply }: Remedy): Promise<void> {
    const title = t(`offline.remedies.${name}.label`);
    if (await confirm({ title, message: t(`offline.remedies.${name}.message`), confirmLabel: t('common.save') }))
      await attempt(apply, t('offline.notSaved.queued'));
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('offline.notSaved.discardTitle', { count: lot.length + held.length }),
      message: [held.length > 0 && t('offline.notSaved.discardHeld'), t('offline.notSaved.discardMessage')]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('offline.notSaved.discard'),
      danger: true,
    });
    if (agreed) await attempt(() => discardEntries(lot), t('offline.notSaved.discarded'));
  }

  return (
    <Card>
      <View className="gap-0.5">
        <Text size="caption" color="muted">
          {`${kind} · ${moment(entry.enteredAt, now)}`}
        </Text>
        <Text size="lead" bold>
          {summary || patients}
        </Text>
        {summary && patients ? <Text>{patients}</Text> : null}
        {lot.length > 1 && <EntryLines entries={lot} line={meterLine} />}
        {lot.length === 1 && details.length > 0 && (
          <Text size="caption" color="muted">
            {details.join('\n')}
          </Text>
        )}
      </View>
      {entry.refusal && (
        <Banner tone="danger" message={describeProblem(entry.refusal, t)}>
          {(outOfScope || ofMeter) && (
            <Text size="caption" color="high">
              {t(outOfScope ? 'offline.notSaved.askAdmin' : 'offline.notSaved.syncAgain')}
            </Text>
          )}
        </Banner>
      )}
      {held.length > 0 && (
        <View className="gap-0.5">
          <Text size="caption" bold>
            {t('offline.notSaved.held', { count: held.length })}
          </Text>
          <EntryLines
            entries={held}
            line={(later) => [kindOf(later, wording), summaryOf(later, wording, nameOf) || patientsOf(later, wording)]}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {canCorrect && (
          <Button compact className="grow" {...named(t('offline.notSaved.correct'))} onPress={() => onCorrect(entry)} />
        )}
        {remedy && (
          <Button
            compact
            className="grow"
            {...named(t(`offline.remedies.${remedy.name}.label`))}
            onPress={() => mend(remedy)}
          />
        )}
        {place && (
          <Button
            compact
            className="grow"
            variant={canCorrect || remedy ? 'soft' : 'primary'}
            {...named(t('offline.notSaved.seeCurrent'))}
            onPress={() => router.navigate(place as Href)}
          />
        )}
        <Button
          compact
          className="grow"
          variant={canCorrect || remedy || place ? 'soft' : 'primary'}
          {...named(t('common.retry'))}
          onPress={() => attempt(() => retryEntries(lot), t('offline.notSaved.queued'))}
        />
        <Button
          compact
          className="grow"
          variant="quietDanger"
          {...named(t('offline.notSaved.discard'))}
          onPress={discard}
        />
      </View>
    </Card>
  );
}
