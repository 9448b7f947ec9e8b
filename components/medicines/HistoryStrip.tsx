import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shareGiven } from '../../core/medicines/doses';
import { HISTORY_DAYS, type HistoryDay } from '../../core/medicines/history';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { Icon, Text, TONES } from '../kit';
import { DOSE_LOOKS } from './DoseTag';

const NOT_GIVEN = ['missed', 'refused', 'skipped'] as const;

function DayCell({ status }: Pick<HistoryDay, 'status'>): ReactNode {
  const { colors } = useTheme();
  const look = status && DOSE_LOOKS[status];
  return (
    <View
      className="h-8 flex-1 items-center justify-center overflow-hidden rounded-md"
      style={look && { backgroundColor: colors[TONES[look.tone].fill] }}
    >
      {look ? (
        <Icon name={look.icon} color={TONES[look.tone].content} size="small" />
      ) : (
        <View className="h-1.5 w-1.5 rounded-full bg-line" />
      )}
    </View>
  );
}

/** A cell per day. The sentence below says the same in words. */
export function HistoryStrip({ history, asNeeded }: { history: HistoryDay[]; asNeeded: boolean }): ReactNode {
  const { t } = useWording();
  const doses = history.flatMap((day) => day.doses);
  const share = shareGiven(doses);
  const days = HISTORY_DAYS;
  if (!asNeeded && share.percent === null) return null;
  const lapses = NOT_GIVEN.filter((status) => share[status] > 0).map((status) =>
    t(`medicines.counts.${status}`, { count: share[status] }),
  );
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-0.5">
        {history.map(({ date, status }) => (
          <DayCell key={date} status={status} />
        ))}
      </View>
      {asNeeded ? (
        <Text size="caption" color="muted">
          {t('medicines.timesGiven', { count: doses.filter((dose) => dose.status === 'given').length, days })}
        </Text>
      ) : (
        <Text size="caption" color="muted">
          <Text size="caption" bold>
            {t('medicines.shareGiven', { percent: share.percent })}
          </Text>{' '}
          {[t('medicines.inDays', { days }), ...lapses].join(' · ')}
        </Text>
      )}
    </View>
  );
}
