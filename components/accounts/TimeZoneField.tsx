import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fold } from '../../core/text/fold';
import { useWording } from '../../lib/wording';
import { Field, Icon, List, PickerTrigger, Row, SearchField, Sheet, Text, type FieldProps } from '../kit';
// The names in the tz database's zone.tab, which is in the public domain. Hermes cannot list them.
import TIME_ZONES from './timeZones.json';

export const zoneInWords = (timeZone: string): string => timeZone.replaceAll('_', ' ');

type TimeZoneFieldProps = Omit<FieldProps<string>, 'label'>;

function TimeZoneSheet({ value, onChange, onClose }: TimeZoneFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const [search, setSearch] = useState('');
  const wanted = fold(zoneInWords(search));
  const zones = [...new Set([value, ...TIME_ZONES])].filter((zone) => fold(zoneInWords(zone)).includes(wanted));
  return (
    <Sheet title={t('accounts.timeZone.label')} scroll={false} onClose={onClose}>
      <SearchField label={t('accounts.timeZone.search')} className="px-5 py-2" value={search} onChange={setSearch} />
      <List
        data={zones}
        keyExtractor={(zone) => zone}
        initialNumToRender={14}
        contentContainerClassName="px-1"
        ListEmptyComponent={
          <Text color="muted" className="p-4">
            {t('accounts.timeZone.none')}
          </Text>
        }
        renderItem={({ item: zone }) => (
          <Row
            title={zoneInWords(zone)}
            trailing={zone === value && <Icon name="checkmark" />}
            onPress={() => {
              onChange(zone);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function TimeZoneField(field: TimeZoneFieldProps): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const label = t('accounts.timeZone.label');
  return (
    <View>
      <Field label={label} hint={t('accounts.timeZone.hint')} error={field.error}>
        <PickerTrigger
          {...{ label, open }}
          icon="globe-outline"
          shown={zoneInWords(field.value)}
          error={field.error}
          onPress={() => setOpen(true)}
        />
      </Field>
      {open && <TimeZoneSheet value={field.value} onChange={field.onChange} onClose={() => setOpen(false)} />}
    </View>
  );
}
