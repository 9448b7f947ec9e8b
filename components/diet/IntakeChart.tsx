import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Intake } from '../../core/diet/meals';
import type { CalendarDate } from '../../core/time/zones';
import { useWording } from '../../lib/wording';
import { Card, Text } from '../kit';

type Day = Intake & { date: CalendarDate };

/** From the top of a bar down. They differ in fill and outline, not in colour alone. */
const PARTS = {
  unrecorded: 'border border-dashed border-outline',
  left: 'border border-low bg-low-soft',
  eaten: 'bg-primary',
} as const;
const PART_NAMES = Object.keys(PARTS) as (keyof typeof PARTS)[];

function Bar({ day, most }: { day: Day; most: number }): ReactNode {
  const { t, date } = useWording();
  const { planned, eaten, unrecorded } = day;
  const grams = { unrecorded, left: planned - eaten - unrecorded, eaten };
  const spoken = t('diet.intake.spoken', { day: date(day.date, 'weekdayAndDate'), planned, eaten, unrecorded });
  return (
    <View accessible role="img" aria-label={spoken} className="flex-1 items-center gap-1">
      <View className="h-36 w-7 gap-px">
        <View style={{ flex: most - planned }} />
        {PART_NAMES.map(
          (part) =>
            grams[part] > 0 && <View key={part} className={`rounded ${PARTS[part]}`} style={{ flex: grams[part] }} />,
        )}
      </View>
      <Text size="caption" bold maxFontSizeMultiplier={1}>
        {planned === unrecorded ? '–' : eaten}
      </Text>
      <Text size="caption" color="muted" maxFontSizeMultiplier={1}>
        {date(day.date, 'weekday').replace('.', '')}
      </Text>
    </View>
  );
}

/** Each bar is the day's planned carbohydrate, filled as far as it was eaten. */
export function IntakeChart({ days }: { days: Day[] }): ReactNode {
  const { t } = useWording();
  const most = Math.max(...days.map(({ planned }) => planned));
  if (!most) return null;
  return (
    <Card>
      <View>
        <Text size="lead" bold>
          {t('diet.intake.title')}
        </Text>
        <Text size="caption" color="muted">
          {t('diet.intake.subtitle')}
        </Text>
      </View>
      <View className="flex-row">
        {days.map((day) => (
          <Bar key={day.date} day={day} most={most} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {[...PART_NAMES].reverse().map((part) => (
          <View key={part} className="flex-row items-center gap-1.5">
            <View className={`h-3.5 w-3.5 rounded ${PARTS[part]}`} />
            <Text size="caption" color="muted">
              {t(`diet.intake.${part}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
