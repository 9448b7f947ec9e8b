import { useState, type ReactNode } from 'react';
import { readTypedLimits } from '../../core/vitals/typed';
import { GLUCOSE_UNITS, METRICS, WEIGHT_UNITS, type Unit } from '../../core/vitals/units';
import { formatLimits, limitsAsTyped } from '../../core/vitals/wording';
import type { BodyInputOf } from '../../core/api/call';
import type { Calls } from '../../core/api/calls';
import { save } from '../../lib/outbox';
import { useFacility, useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { Chips, FormSheet, Row, RowGroup, Section, showMessage, Text, TextField, useForm, type Option } from '../kit';
import { LimitFields } from './LimitFields';

interface EditorProps {
  title: string;
  onSave: (changes: BodyInputOf<Calls['editFacility']>) => Promise<void>;
  onClose: () => void;
}

function LimitsSheet({ onSave, ...sheet }: EditorProps): ReactNode {
  const wording = useWording();
  const [openedOn] = useState(useFacility().defaultLimits);
  const form = useForm({
    initial: { limits: limitsAsTyped(openedOn, wording) },
    onSubmit: ({ limits }) => onSave({ defaultLimits: readTypedLimits(limits, openedOn, wording.facility) }),
  });
  return (
    <FormSheet {...sheet} form={form} subtitle={wording.t('vitals.settings.defaultLimitsHint')}>
      <LimitFields field={form.field} />
    </FormSheet>
  );
}

const unitOptions = <Choice extends Unit>(units: readonly Choice[]): Option<Choice>[] =>
  units.map((unit) => ({ value: unit, label: unit }));

function UnitsSheet({ onSave, ...sheet }: EditorProps): ReactNode {
  const { t } = useWording();
  const { glucoseUnit, weightUnit } = useFacility();
  const form = useForm({ initial: { glucoseUnit, weightUnit }, onSubmit: (_, changed) => onSave(changed) });
  return (
    <FormSheet {...sheet} form={form} subtitle={t('vitals.settings.unitsHint')}>
      <Chips
        label={t('vitals.settings.glucoseUnit')}
        options={unitOptions(GLUCOSE_UNITS)}
        {...form.field('glucoseUnit')}
      />
      <Chips
        label={t('vitals.settings.weightUnit')}
        options={unitOptions(WEIGHT_UNITS)}
        {...form.field('weightUnit')}
      />
    </FormSheet>
  );
}

function ProtocolSheet({ onSave, ...sheet }: EditorProps): ReactNode {
  const { t } = useWording();
  const { lowProtocol } = useFacility();
  const form = useForm({ initial: { lowProtocol }, onSubmit: (_, changed) => onSave(changed) });
  return (
    <FormSheet {...sheet} form={form} subtitle={t('vitals.settings.protocolHint')} startAt="lowProtocol">
      <TextField multiline numberOfLines={8} label={t('vitals.low.protocol')} {...form.field('lowProtocol')} />
    </FormSheet>
  );
}

const SETTINGS = [
  { name: 'defaultLimits', icon: 'options-outline', Editor: LimitsSheet },
  { name: 'units', icon: 'swap-horizontal', Editor: UnitsSheet },
  { name: 'protocol', icon: 'document-text-outline', Editor: ProtocolSheet },
] as const;

/** Everyone can read these, and an admin can change them. */
export function VitalSettings(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const facility = useFacility();
  const isAdmin = useStaff().role === 'admin';
  const [open, setOpen] = useState<(typeof SETTINGS)[number]>();
  const close = (): void => setOpen(undefined);
  const details = {
    defaultLimits: METRICS.map((metric) => formatLimits(facility.defaultLimits, metric, wording)).join('\n'),
    units: `${facility.glucoseUnit} · ${facility.weightUnit}`,
    protocol: facility.lowProtocol || t('vitals.settings.notSet'),
  };

  const saveAndClose: EditorProps['onSave'] = async (body) => {
    await save('editFacility', { id: facility.id, body });
    showMessage(t('common.saved'));
    close();
  };

  return (
    <Section title={t('vitals.settings.title')}>
      <RowGroup>
        {SETTINGS.map((setting) => (
          <Row
            key={setting.name}
            icon={setting.icon}
            title={t(`vitals.settings.${setting.name}`)}
            onPress={isAdmin ? () => setOpen(setting) : undefined}
          >
            <Text size="caption" color="muted" numberOfLines={isAdmin && setting.name === 'protocol' ? 2 : undefined}>
              {details[setting.name]}
            </Text>
          </Row>
        ))}
      </RowGroup>
      {!isAdmin && (
        <Text size="caption" color="muted" className="px-1">
          {t('vitals.settings.adminsOnly')}
        </Text>
      )}
      {open && <open.Editor title={t(`vitals.settings.${open.name}`)} onSave={saveAndClose} onClose={close} />}
    </Section>
  );
}
