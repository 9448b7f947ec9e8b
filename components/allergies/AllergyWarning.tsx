import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AllergyCheck } from '../../core/allergies/check';
import type { Allergy } from '../../core/allergies/schema';
import { describeAllergy, explainConflict } from '../../core/allergies/wording';
import type { Patient } from '../../core/patients/schema';
import { useWording } from '../../lib/wording';
import { Banner, Text } from '../kit';
import { useAllergies } from './useAllergies';

interface AllergyWarningProps {
  patient: Patient;
  check: AllergyCheck<Allergy>;
  /** Another device may have recorded an allergy that this one has not heard of. */
  offline?: boolean;
}

const LEVELS = [
  { level: 'block', tone: 'danger', color: 'high' },
  { level: 'caution', tone: 'warning', color: 'low' },
] as const;

export function AllergyWarning({ patient, check, offline }: AllergyWarningProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { data: allergies, status } = useAllergies(patient.id);
  const unknownNames = check.unknownAllergies.map(({ allergen }) => allergen).join(', ');
  const doubts = [
    check.unknownMedicine && t('allergies.check.unknownMedicine'),
    unknownNames && t('allergies.check.unknownAllergies', { names: unknownNames }),
    status !== 'ready' ? t('allergies.check.notLoaded') : offline && t('allergies.check.offline'),
  ].filter(Boolean);
  const nobodyAsked = status === 'ready' && allergies.length === 0 && !patient.noKnownAllergies;
  const isClear = check.conflicts.length === 0 && doubts.length === 0 && !nobodyAsked;

  return (
    <View className="gap-2">
      {check.correctedTo.length > 0 && (
        <Banner tone="info" message={t('allergies.check.correctedTo', { names: check.correctedTo.join(', ') })} />
      )}
      {LEVELS.map(({ level, tone, color }) => {
        const conflicts = check.conflicts.filter((conflict) => conflict.level === level);
        if (conflicts.length === 0) return null;
        return (
          <Banner key={level} tone={tone} title={t(`allergies.check.${level}`)}>
            {conflicts.map((conflict) => (
              <View key={conflict.allergy.id} className="pt-1">
                <Text color={color} bold>
                  {describeAllergy(conflict.allergy, wording)}
                </Text>
                <Text color={color}>{explainConflict(conflict, wording)}</Text>
              </View>
            ))}
          </Banner>
        );
      })}
      {doubts.length > 0 && (
        <Banner tone="warning" icon="help-circle" title={t('allergies.check.unchecked')} message={doubts.join(' ')} />
      )}
      {nobodyAsked && (
        <Banner tone="warning" title={t('allergies.noneRecorded')} message={t('allergies.check.askFirst')} />
      )}
      {isClear &&
        (allergies.length > 0 ? (
          <Banner tone="success" title={t('allergies.check.clear')} message={t('allergies.check.additives')} />
        ) : (
          <Banner tone="success" title={t('allergies.noneKnown')} />
        ))}
    </View>
  );
}
