import type { ReactNode } from 'react';
import { View } from 'react-native';
import { identifyAllergen } from '../../core/allergies/allergens';
import type { Allergy, Severity } from '../../core/allergies/schema';
import { dateIn } from '../../core/time/zones';
import { useWording } from '../../lib/wording';
import { Card, Tag, Text, type Tone } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { useAffectedMedicines } from './useAllergies';

const TONE_OF: Record<Severity, Tone> = { mild: 'neutral', moderate: 'low', severe: 'high' };

export function AllergyCard({ allergy, onPress }: { allergy: Allergy; onPress: () => void }): ReactNode {
  const { t, date, facility } = useWording();
  const { block, caution } = useAffectedMedicines(allergy.patientId, allergy);
  return (
    <Card onPress={onPress}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text size="lead" bold className="max-w-full">
            {allergy.allergen}
          </Text>
          <Tag tone={TONE_OF[allergy.severity]} label={t(`allergies.severity.${allergy.severity}`)} />
        </View>
        {allergy.reaction ? <Text>{allergy.reaction}</Text> : null}
        <Text size="caption" color="muted">
          {t('allergies.recorded', { date: date(dateIn(allergy.enteredAt, facility.timeZone)) })}
        </Text>
      </View>
      {block ? <Tag tone="urgent" label={t('allergies.conflictsWith', { names: block })} /> : null}
      {caution ? <Tag tone="low" label={t('allergies.cautionWith', { names: caution })} /> : null}
      {!identifyAllergen(allergy.allergen).complete && <Tag tone="low" label={t('allergies.notRecognised')} />}
      <WaitingMark id={allergy.id} />
    </Card>
  );
}
