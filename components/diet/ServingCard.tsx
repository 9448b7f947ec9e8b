import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Serving } from '../../core/diet/meals';
import { EATEN_PERCENTAGES, type MealRecord } from '../../core/diet/schema';
import type { CalendarDate } from '../../core/time/zones';
import { newId } from '../../lib/api';
import { useRecord } from '../../lib/cache';
import { haptics } from '../../lib/haptics';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { attempt, Card, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';

interface PortionProps {
  eatenPct: MealRecord['eatenPct'];
  chosen: boolean;
  onPress: () => unknown;
}

function Portion({ eatenPct, chosen, onPress }: PortionProps): ReactNode {
  const { t } = useWording();
  const short = t(`diet.eatenShort.${eatenPct}`);
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={[...new Set([short, t(`diet.eaten.${eatenPct}`)])].join(', ')}
      onPress={() => {
        haptics.press();
        if (!chosen) onPress();
      }}
      className={`min-h-touch grow items-center justify-center rounded-field px-2 active:opacity-70 ${chosen ? 'bg-primary' : 'bg-primary-soft'}`}
    >
      <Text
        size={eatenPct % 100 ? 'title' : 'body'}
        bold
        color={chosen ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={1.2}
      >
        {short}
      </Text>
    </Pressable>
  );
}

interface ServingCardProps {
  patientId: string;
  date: CalendarDate;
  serving: Serving;
  recordable: boolean;
}

export function ServingCard({ patientId, date, serving, recordable }: ServingCardProps): ReactNode {
  const { record, ...served } = serving;
  const { t, time } = useWording();
  const slot = t(`diet.slot.${served.slot}`);
  const recorder = useRecord('staff', record?.byStaff);
  const recordEaten = (eatenPct: MealRecord['eatenPct']): Promise<boolean> =>
    attempt(() => save('recordMeal', { body: { id: newId(), patientId, date, ...served, eatenPct } }));

  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text size="lead" bold>
            {slot}
          </Text>
          {served.items ? <Text color="muted">{t('diet.carbs', { grams: served.carbsG })}</Text> : null}
        </View>
        <Text color={served.items ? 'ink' : 'muted'}>{served.items || t('diet.nothingPlanned')}</Text>
      </View>
      {recordable && (
        <View className="gap-2">
          <Text size="caption" color="muted" aria-live="polite">
            {record
              ? [t('diet.recorded', { portion: t(`diet.eaten.${record.eatenPct}`) }), time(record.at), recorder?.name]
                  .filter(Boolean)
                  .join(' · ')
              : t('diet.notRecorded')}
          </Text>
          <View role="radiogroup" aria-label={t('diet.howMuch', { slot })} className="flex-row gap-1.5">
            {EATEN_PERCENTAGES.map((eatenPct) => (
              <Portion
                key={eatenPct}
                eatenPct={eatenPct}
                chosen={record?.eatenPct === eatenPct}
                onPress={() => recordEaten(eatenPct)}
              />
            ))}
          </View>
          {record && <WaitingMark id={record.id} />}
        </View>
      )}
    </Card>
  );
}
