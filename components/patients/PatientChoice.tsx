import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { byRoom, searchPatients } from '../../core/patients/roster';
import type { Patient } from '../../core/patients/schema';
import { useRecords } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Field, Icon, SearchField, Text, toggled, type FieldProps } from '../kit';
import { useLookAlikes, whereabouts } from './usePatientLine';

interface Among {
  /** Every visible patient, unless given. */
  among?: readonly Patient[];
}

const SEARCH_FROM = 7;
/** A form scrolls as a whole and cannot hold a virtualised list, so the search reaches the rest. */
const MOST_SHOWN = 30;

const MARKS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

type ChoicesProps = Omit<FieldProps<string[]>, 'onChange'> &
  Among & { role: keyof typeof MARKS; onPress: (id: string) => void };

function Choices({ role, value, onPress, among, ...field }: ChoicesProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const visible = useRecords('patient').data;
  const alike = useLookAlikes();
  const [search, setSearch] = useState('');
  const patients = useMemo(() => [...(among ?? visible)].sort(byRoom), [among, visible]);
  const found = searchPatients(patients, search);
  const shown = found.filter(({ id }, index) => index < MOST_SHOWN || value.includes(id));
  const notes = [
    found.length === 0 && t(patients.length ? 'patients.noMatch.title' : 'patients.empty.title'),
    found.length > shown.length && t('patients.notShown', { count: found.length - shown.length }),
    role === 'checkbox' && value.length > 0 && t('patients.chosen', { count: value.length }),
  ].filter(Boolean);

  return (
    <Field {...field}>
      {patients.length >= SEARCH_FROM && (
        <SearchField label={t('patients.search')} value={search} onChange={setSearch} />
      )}
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={field.label}>
        {shown.map((patient) => {
          const chosen = value.includes(patient.id);
          return (
            <Pressable
              key={patient.id}
              role={role}
              aria-checked={chosen}
              onPress={() => onPress(patient.id)}
              className="min-h-touch flex-row items-center gap-3 py-2 active:opacity-70"
            >
              <Icon name={MARKS[role][chosen ? 1 : 0]} color={chosen ? 'primary' : 'outline'} size="large" />
              <View className="flex-1">
                <Text bold>{patient.name}</Text>
                <Text size="caption" color="muted">
                  {whereabouts(patient, alike.has(patient.id), wording)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      {notes.length > 0 && (
        <Text size="caption" color="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </Field>
  );
}

/** One patient's id, or '' for none yet. */
export const PatientChoice = ({ value, onChange, ...field }: FieldProps<string> & Among): ReactNode => (
  <Choices {...field} role="radio" value={[value]} onPress={onChange} />
);

export const PatientChoices = ({ onChange, ...field }: FieldProps<string[]> & Among): ReactNode => (
  <Choices {...field} role="checkbox" onPress={(id) => onChange(toggled(field.value, id))} />
);
