import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PatientRow } from '../../core/patients/schema';
import { dateIn } from '../../core/time/zones';
import type { Reading } from '../../core/vitals/schema';
import { latestOf } from '../../core/vitals/status';
import type { Metric } from '../../core/vitals/units';
import { useReadingHistory } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { SHADOW } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { ReportFallButton } from '../alerts/ReportFallButton';
import { InsightsCard } from '../insights/InsightsCard';
import { Banner, Button, Card, EmptyState, Loaded, List, Loading, Text } from '../kit';
import { ReportButton } from '../report/ReportButton';
import { AddReadingSheet } from './AddReadingSheet';
import { LatestCard } from './LatestCard';
import { ReadingRow } from './log/ReadingRow';
import { ReadingSheet } from './log/ReadingSheet';
import { useReadingLog, type ReadingLog } from './log/useReadingLog';
import { RecheckBanner } from './RecheckBanner';
import { TrendCard } from './trend/TrendCard';
import { VitalTiles } from './VitalTiles';

function LogEnd({ older, retry }: ReadingLog): ReactNode {
  const { t } = useWording();
  return (
    <View className="pt-4">
      {older === 'loading' && <Loading />}
      {older === 'failed' && (
        <Banner
          tone="neutral"
          message={t('vitals.log.olderFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {older === 'none' && (
        <Text size="caption" color="muted" className="text-center">
          {t('vitals.log.end')}
        </Text>
      )}
    </View>
  );
}

export function VitalsTab({ patient }: { patient: PatientRow }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const { limits } = patient;
  const [metric, setMetric] = useState<Metric>('glucose');
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const { data: history, status, retry } = useReadingHistory(patient.id);
  const log = useReadingLog(patient.id, metric, history);
  // What lies under the chart is out of sight at first, so it is drawn just after the rest.
  const isSettled = useDeferredValue(true, false);
  const latest = latestOf(history, metric);
  const opened = openId ? log.readings.find(({ id }) => id === openId) : undefined;
  const dayOf = (reading?: Reading): string => (reading ? dateIn(reading.takenAt, wording.facility.timeZone) : '');

  const nothingYet = (
    <Loaded query={{ data: history, status, retry }}>
      {() => (
        <Card>
          <EmptyState icon="pulse" title={t(`vitals.latest.none.${metric}`)} message={t('vitals.latest.noneMessage')} />
        </Card>
      )}
    </Loaded>
  );

  const overview = (
    <View className="gap-3">
      <RecheckBanner patient={patient} />
      <VitalTiles {...{ history, limits, now }} value={metric} onChange={setMetric} />
      {latest ? (
        <>
          <LatestCard reading={latest} {...{ history, limits, now }} />
          {status === 'failed' && (
            <Banner
              tone="neutral"
              message={t('vitals.trend.partial')}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )}
          <TrendCard {...{ history, metric, limits }} today={dateIn(now, wording.facility.timeZone)} />
        </>
      ) : (
        nothingYet
      )}
      {isSettled && (
        <>
          <InsightsCard patient={patient} />
          <ReportButton patient={patient} />
          <ReportFallButton patient={patient} />
        </>
      )}
      {isSettled && log.readings.length > 0 && (
        <Text role="heading" aria-level={2} size="title" className="px-1 pt-4">
          {t('vitals.log.title')}
        </Text>
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <List
        data={log.readings}
        keyExtractor={({ id }) => id}
        contentContainerClassName="px-4 pb-24 pt-2"
        initialNumToRender={2}
        maxToRenderPerBatch={6}
        onEndReached={() => log.readings.length > 0 && log.loadOlder()}
        ListHeaderComponent={overview}
        ListFooterComponent={<LogEnd {...log} />}
        renderItem={({ item, index }) => (
          <ReadingRow
            reading={item}
            limits={limits}
            history={metric === 'weight' ? log.readings : undefined}
            heading={dayOf(item) === dayOf(log.readings[index - 1]) ? undefined : wording.day(dayOf(item), now)}
            closesDay={dayOf(item) !== dayOf(log.readings[index + 1])}
            onPress={setOpenId}
          />
        )}
      />
      <View className="absolute bottom-4 right-4 rounded-full" style={SHADOW.floating}>
        <Button icon="add" label={t('vitals.entry.title')} onPress={() => setAdding(true)} />
      </View>
      {adding && (
        <AddReadingSheet
          patient={patient}
          metric={metric}
          onSaved={(saved) => setMetric(saved.metric)}
          onClose={() => setAdding(false)}
        />
      )}
      {opened && (
        <ReadingSheet patient={patient} reading={opened} history={log.readings} onClose={() => setOpenId(undefined)} />
      )}
    </View>
  );
}
