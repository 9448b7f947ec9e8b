import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { assess, type Insight } from '../../core/insights/assess';
import type { InsightAction } from '../../core/insights/kinds';
import type { CareRecord } from '../../core/insights/observations';
import { describeState } from '../../core/insights/wording';
import type { Patient } from '../../core/patients/schema';
import type { Metric } from '../../core/vitals/units';
import { useCareRecord } from '../../lib/insights/useCareRecord';
import { useWording } from '../../lib/wording';
import { Button, Loaded, Row, RowGroup, Section } from '../kit';
import { openReport } from '../report/ReportButton';
import { AddReadingSheet } from '../vitals/AddReadingSheet';
import { EvidenceSheet } from './EvidenceSheet';
import { MarkDoneSheet } from './MarkDoneSheet';
import { DoneStep, OpenStep } from './Steps';

const MOST_PRESSING = 3;

/** A sheet keeps the insight as it was when opened, so a mark covers only what its author saw. */
type OpenSheet = { about: 'evidence' | 'mark'; insight: Insight } | { about: 'reading'; metric: Metric };

function Steps({ record }: { record: CareRecord }): ReactNode {
  const { patient } = record;
  const wording = useWording();
  const assessment = useMemo(() => assess(record), [record]);
  const [showingAll, setShowingAll] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { open, done } = assessment;
  const state = describeState(assessment, wording);
  const further = open.length - MOST_PRESSING;
  const close = (): void => setSheet(null);

  function act(action: InsightAction): void {
    if (action === 'report') openReport(patient);
    else if (action === 'meds' || action === 'diet') router.setParams({ tab: action });
    else setSheet({ about: 'reading', metric: action });
  }

  return (
    <>
      <RowGroup>
        {(showingAll ? open : open.slice(0, MOST_PRESSING)).map((insight) => (
          <OpenStep
            key={insight.kind}
            insight={insight}
            onAct={act}
            onShowEvidence={() => setSheet({ about: 'evidence', insight })}
            onMarkDone={() => setSheet({ about: 'mark', insight })}
          />
        ))}
        {further > 0 && (
          <Button
            compact
            variant="quiet"
            className="my-1"
            icon={showingAll ? 'chevron-up' : 'chevron-down'}
            label={showingAll ? wording.t('insights.showFewer') : wording.t('insights.showMore', { count: further })}
            onPress={() => setShowingAll(!showingAll)}
          />
        )}
        {done.map((insight) => (
          <DoneStep
            key={insight.kind}
            insight={insight}
            onShowEvidence={() => setSheet({ about: 'evidence', insight })}
          />
        ))}
        {state && (
          <Row
            title={state.title}
            detail={state.detail}
            icon={state.clear ? 'checkmark-circle' : 'hourglass-outline'}
            color={state.clear ? 'inRange' : 'muted'}
          />
        )}
      </RowGroup>
      {sheet?.about === 'evidence' && <EvidenceSheet patient={patient} insight={sheet.insight} onClose={close} />}
      {sheet?.about === 'mark' && <MarkDoneSheet patient={patient} insight={sheet.insight} onClose={close} />}
      {sheet?.about === 'reading' && <AddReadingSheet patient={patient} metric={sheet.metric} onClose={close} />}
    </>
  );
}

export function InsightsCard({ patient }: { patient: Patient }): ReactNode {
  const { t } = useWording();
  return (
    <Section title={t('insights.title')}>
      <Loaded query={useCareRecord(patient)}>{(record) => <Steps record={record} />}</Loaded>
    </Section>
  );
}
