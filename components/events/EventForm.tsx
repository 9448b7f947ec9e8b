import type { ReactNode } from 'react';
import { calendarDate } from '../../core/api/fields';
import { EVENT_TYPES, REPEATS, type CareEvent } from '../../core/events/schema';
import { after, elapsed, HOUR, type Instant } from '../../core/time/instants';
import { dateIn, instantAt, timeIn, type CalendarDate } from '../../core/time/zones';
import { newId } from '../../lib/api';
import { now } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import {
  attempt,
  Button,
  Card,
  confirm,
  FormScreen,
  goBack,
  MomentField,
  PickerField,
  showMessage,
  TextField,
  useForm,
} from '../kit';
import { PatientChoices } from '../patients/PatientChoice';

type Details = Omit<CareEvent, 'id' | 'facilityId' | 'removedAt'>;

interface EventFormProps {
  event?: CareEvent;
  /** What a new event starts with. */
  date?: CalendarDate;
  patientId?: string;
}

function initialDetails({ event, date, patientId }: EventFormProps, timeZone: string): Details {
  if (event) {
    const { id, facilityId, removedAt, ...details } = event;
    return details;
  }
  const soon = after(now(), HOUR);
  const day = calendarDate.safeParse(date).data ?? dateIn(soon, timeZone);
  const start = instantAt(day, `${timeIn(soon, timeZone).slice(0, 2)}:00`, timeZone);
  return {
    type: 'consultation',
    title: '',
    start,
    end: after(start, HOUR),
    repeat: 'none',
    patientIds: patientId ? [patientId] : [],
  };
}

export function EventForm(props: EventFormProps): ReactNode {
  const { event } = props;
  const { t, facility } = useWording();
  const form = useForm({
    initial: initialDetails(props, facility.timeZone),
    async onSubmit(details, changed) {
      await (event
        ? save('editEvent', { id: event.id, body: changed })
        : save('addEvent', { body: { id: newId(), ...details } }));
      showMessage(t('common.saved'));
      goBack();
    },
  });

  function moveStart(next: Instant): void {
    const { start, end } = form.values;
    form.set('start', next);
    if (next) form.set('end', after(next, start && end > start ? elapsed(start, end) : HOUR));
  }

  async function remove({ id, title, repeat }: CareEvent): Promise<void> {
    const message = repeat === 'none' ? undefined : t('events.deleteRepeats');
    if (
      !(await confirm({
        title: t('events.deleteTitle', { title }),
        message,
        confirmLabel: t('common.delete'),
        danger: true,
      }))
    )
      return;
    if (await attempt(() => save('removeEvent', { id, body: {} }), t('events.deleted'))) goBack();
  }

  return (
    <FormScreen form={form} title={t(event ? 'events.edit' : 'events.new')}>
      <Card>
        <TextField label={t('events.field.title')} {...form.field('title')} />
        <PickerField
          label={t('events.field.type')}
          options={EVENT_TYPES.map((value) => ({ value, label: t(`events.type.${value}`) }))}
          {...form.field('type')}
        />
        <MomentField label={t('events.field.start')} {...form.field('start')} onChange={moveStart} />
        <MomentField label={t('events.field.end')} {...form.field('end')} />
        <PickerField
          label={t('events.field.repeat')}
          options={REPEATS.map((value) => ({ value, label: t(`events.repeat.${value}`) }))}
          {...form.field('repeat')}
        />
      </Card>
      <Card>
        <PatientChoices
          label={t('events.field.patients')}
          hint={t('events.patientsHint')}
          {...form.field('patientIds')}
        />
      </Card>
      {event && (
        <Button variant="quietDanger" icon="trash-outline" label={t('events.delete')} onPress={() => remove(event)} />
      )}
    </FormScreen>
  );
}
