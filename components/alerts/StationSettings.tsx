import { useEffect, useState, type ReactNode } from 'react';
import type { Station } from '../../core/alerts/schema';
import { calls } from '../../core/api/calls';
import { request, useServerRead } from '../../lib/api';
import { useNow } from '../../lib/clock';
import { signIn } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { attempt, Button, confirm, FormSheet, Row, RowGroup, Section, TextField, useForm } from '../kit';
import { ContactTag } from './ShiftTag';

function NewStationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const form = useForm({
    initial: { name: '' },
    onSubmit: async (values) => signIn(await request('addStation', { body: calls.addStation.body.parse(values) })),
  });
  return (
    <FormSheet
      form={form}
      title={t('alerts.station.heading')}
      submitLabel={t('alerts.station.start')}
      onClose={onClose}
      startAt="name"
    >
      <TextField label={t('alerts.station.name')} hint={t('alerts.station.nameHint')} {...form.field('name')} />
    </FormSheet>
  );
}

export function StationSettings(): ReactNode {
  const { t } = useWording();
  const { data, isError, refetch } = useServerRead('listStations');
  const [adding, setAdding] = useState(false);
  const now = useNow();
  useEffect(() => void refetch({ cancelRefetch: false }), [now, refetch]);

  async function revoke({ id, name }: Station): Promise<void> {
    const question = {
      title: t('alerts.station.revokeQuestion', { name }),
      message: t('alerts.station.revokeMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('alerts.station.revoke'), danger: true }))) return;
    await attempt(() => request('revokeStation', { body: { stationId: id } }), t('alerts.station.revoked'));
    await refetch();
  }

  return (
    <Section title={t('alerts.station.title')}>
      <RowGroup>
        {isError && !data && <Row title={t('kit.loadFailed')} detail={t('common.retry')} onPress={() => refetch()} />}
        {data?.items.map((station) => (
          <Row
            key={station.id}
            title={station.name}
            action={
              <Button
                compact
                variant="quietDanger"
                label={t('alerts.station.revoke')}
                spokenLabel={t('alerts.station.revokeThis', { name: station.name })}
                onPress={() => revoke(station)}
              />
            }
          >
            <ContactTag contact={station} label={t('alerts.station.connected')} />
          </Row>
        ))}
        <Row
          icon="tablet-landscape-outline"
          title={t('alerts.station.use')}
          detail={t('alerts.station.about')}
          onPress={() => setAdding(true)}
        />
      </RowGroup>
      {adding && <NewStationSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
