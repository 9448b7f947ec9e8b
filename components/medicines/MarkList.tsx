import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import { describeAmount } from '../../core/medicines/wording';
import type { Instant } from '../../core/time/instants';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Button, NoteSheet, showMessage, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { useStaffName } from './useCare';

/** Every mark of one dose, those entered in error too. */
export function MarkList({ marks, order, now }: { marks: DoseMark[]; order: Medication; now: Instant }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const staffName = useStaffName();
  const [retracting, setRetracting] = useState<DoseMark | null>(null);
  const headline = (mark: DoseMark): string =>
    `${t(`medicines.status.${mark.status}`)} · ${wording.moment(mark.at, now)}`;

  return (
    <>
      {marks.map((mark) => (
        <View key={mark.id} className="gap-0.5 rounded-field border border-line p-3">
          <Text bold color={mark.retractedAt ? 'muted' : 'ink'} className={mark.retractedAt ? 'line-through' : ''}>
            {headline(mark)}
          </Text>
          <Text size="caption" color="muted">
            {[staffName(mark.byStaff), describeAmount(mark, order, wording), mark.limitReason, mark.note]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <WaitingMark id={mark.id} />
          {mark.retractedAt ? (
            <Text size="caption" color="muted">
              {`${t('common.enteredInError')}: ${mark.retractionReason} · ${staffName(mark.retractedBy)}`}
            </Text>
          ) : (
            <Button
              compact
              variant="quietDanger"
              label={t('common.enteredInError')}
              onPress={() => setRetracting(mark)}
              className="-mb-2 -ml-4 self-start"
            />
          )}
        </View>
      ))}
      {retracting && (
        <NoteSheet
          title={t('common.enteredInError')}
          subtitle={headline(retracting)}
          message={t('medicines.sheet.retractHint')}
          label={t('common.reason')}
          onClose={() => setRetracting(null)}
          onSubmit={async (reason) => {
            await save('retractDoseMark', { id: retracting.id, body: { reason } });
            showMessage(t('common.saved'));
          }}
        />
      )}
    </>
  );
}
