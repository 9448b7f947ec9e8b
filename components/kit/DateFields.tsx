import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { calendarDate } from '../../core/api/fields';
import type { Instant } from '../../core/time/instants';
import { dateIn, instantAt, timeIn, type CalendarDate, type WallTime } from '../../core/time/zones';
import { useWording } from '../../lib/wording';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { WallClockInput, type WallClockInputProps } from './WallClockInput';

interface Clearable {
  /** Offers a button that empties the field. */
  optional?: boolean;
  hideLabel?: boolean;
}

function WallClockField({ optional, ...field }: WallClockInputProps & Clearable): ReactNode {
  const { t } = useWording();
  return (
    <Field {...field}>
      <View className="flex-row">
        <View className="flex-1">
          <WallClockInput {...field} />
        </View>
        {optional && field.value !== '' && (
          <IconButton icon="close" label={t('kit.clearDate')} onPress={() => field.onChange('')} />
        )}
      </View>
    </Field>
  );
}

export const DateField = (field: FieldProps<CalendarDate> & Clearable): ReactNode => (
  <WallClockField {...field} mode="date" />
);

export const TimeField = (field: FieldProps<WallTime> & Clearable): ReactNode => (
  <WallClockField {...field} mode="time" />
);

/** An instant, shown on the facility's clock. It is empty while a typed date is unfinished. */
export function MomentField({ value, onChange, ...field }: FieldProps<Instant> & Clearable): ReactNode {
  const { timeZone } = useWording().facility;
  const [unfinished, setUnfinished] = useState('');

  function change(typed: string): void {
    const [date = '', time = ''] = typed.split('T');
    const finished = calendarDate.safeParse(date).success;
    setUnfinished(finished ? '' : typed);
    onChange(finished ? instantAt(date, time, timeZone) : '');
  }

  const shown = value ? `${dateIn(value, timeZone)}T${timeIn(value, timeZone)}` : unfinished;
  return <WallClockField {...field} mode="datetime" value={shown} onChange={change} />;
}
