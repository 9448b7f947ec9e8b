import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PatientRow } from '../../core/patients/schema';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { AllergiesTab } from '../allergies/AllergiesTab';
import { AllergySummary } from '../allergies/AllergySummary';
import { CallGuardianButton } from '../calling/CallGuardianButton';
import { DietTab } from '../diet/DietTab';
import { EventsTab } from '../events/EventsTab';
import { attempt, Banner, IconButton, Pager, Screen, Segments } from '../kit';
import { MedsTab } from '../medicines/MedsTab';
import { VitalsTab } from '../vitals/VitalsTab';
import { whereabouts } from './usePatientLine';

const SECTIONS = { vitals: VitalsTab, meds: MedsTab, allergies: AllergiesTab, diet: DietTab, events: EventsTab };
type Section = keyof typeof SECTIONS;
const NAMES = Object.keys(SECTIONS) as Section[];

/** Memoised, so that changing the sub-tab does not redraw those already visited. */
const SectionPage = memo(function SectionPage({ name, patient }: { name: Section; patient: PatientRow }): ReactNode {
  const Content = SECTIONS[name];
  return <Content patient={patient} />;
});

export function PatientDetail({ patient }: { patient: PatientRow }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = NAMES.find((name) => name === tab) ?? 'vitals';
  const open = (next: Section): void => router.setParams({ tab: next });
  const markBack = (): Promise<boolean> =>
    attempt(() => save('editPatient', { id: patient.id, body: { away: false } }), t('patients.away.markedBack'));

  return (
    <Screen
      scroll={false}
      title={patient.name}
      subtitle={`${whereabouts(patient, true, wording)} · ${t(`patients.diabetesType.${patient.diabetesType}`)}`}
      actions={
        <IconButton
          icon="create-outline"
          label={t('patients.edit')}
          onPress={() => router.push(`/patients/${patient.id}/edit`)}
        />
      }
    >
      <View className="gap-2 px-4 pb-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AllergySummary brief patient={patient} />
          </View>
          <CallGuardianButton compact patient={patient} />
        </View>
        {patient.away && (
          <Banner message={t('patients.away.banner')} action={{ label: t('patients.away.back'), onPress: markBack }} />
        )}
        <Segments
          label={t('patients.sections.label')}
          options={NAMES.map((value) => ({ value, label: t(`patients.sections.${value}`) }))}
          value={section}
          onChange={open}
        />
      </View>
      <Pager
        pages={NAMES}
        value={section}
        onChange={open}
        renderPage={(name) => <SectionPage name={name} patient={patient} />}
      />
    </Screen>
  );
}
