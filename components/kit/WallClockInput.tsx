import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { toInstant } from '../../core/time/instants';
import { dateIn, timeIn } from '../../core/time/zones';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { PickerTrigger, type FieldProps } from './Field';

export interface WallClockInputProps extends FieldProps<string> {
  /** The value is `YYYY-MM-DD`, `HH:mm`, or the two joined by `T`; empty when there is none. */
  mode: 'date' | 'time' | 'datetime';
}

const PARTS = { date: [0, 10], time: [11, 16], datetime: [0, 16] };

export function WallClockInput({ mode, label, value, onChange, error }: WallClockInputProps): ReactNode {
  const { t, date, language, facility } = useWording();
  const { dark } = useTheme();
  const [open, setOpen] = useState(false);
  const [mountedAt] = useState(() => toInstant(Date.now()));

  const [first, second] = value.split('T');
  const day = (mode !== 'time' && first) || dateIn(mountedAt, facility.timeZone);
  const time = (mode === 'time' ? first : second) || timeIn(mountedAt, facility.timeZone);
  const shown = { date: date(day), time, datetime: `${date(day)}, ${time}` }[mode];

  // The pickers run in UTC on the facility's wall time, so that the phone's own zone plays no part.
  const picker = { value: new Date(`${day}T${time}Z`), timeZoneName: 'UTC' };
  const choose = (chosen: Date): void => onChange(chosen.toISOString().slice(...PARTS[mode]));

  function askOnAndroid(step: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      ...picker,
      value: from,
      mode: step,
      is24Hour: true,
      onValueChange: (_, chosen) =>
        mode === 'datetime' && step === 'date' ? askOnAndroid('time', chosen) : choose(chosen),
    });
  }

  function press(): void {
    if (Platform.OS === 'android') return askOnAndroid(mode === 'time' ? 'time' : 'date', picker.value);
    // The wheel reports only a change, so an empty field takes what the wheel first shows.
    if (!value) choose(picker.value);
    setOpen(!open);
  }

  return (
    <>
      <PickerTrigger
        {...{ label, error, open }}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        shown={value ? shown : t('kit.choose')}
        onPress={press}
      />
      {open && (
        <DateTimePicker
          {...picker}
          mode={mode}
          display="spinner"
          // British English has the 24-hour clock that care records use.
          locale={language === 'en' ? 'en-GB' : language}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_, chosen) => choose(chosen)}
        />
      )}
    </>
  );
}
