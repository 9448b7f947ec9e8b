import { getLocales } from 'expo-localization';
import { isSupportedCountry } from 'libphonenumber-js/min';
import { useState, type ReactNode } from 'react';
import { formatWithMask } from 'react-native-mask-input';
import { useWording } from '../../lib/wording';
import { TextField, type TextFieldProps } from '../kit';
import { dialledPart, maskFor, phoneInWords, storedPhone } from './phoneText';

const region = getLocales()[0]?.regionCode ?? '';
const HOME_COUNTRY = isSupportedCountry(region) ? region : undefined;

/** Its value is E.164 as soon as the number is whole. One without a country code is taken to be in the phone's region. */
export function PhoneField({ value, onChange, ...field }: TextFieldProps): ReactNode {
  const { t } = useWording();
  const [typed, setTyped] = useState(value);
  const dialled = storedPhone(typed, HOME_COUNTRY) === value ? typed : value;
  const { masked } = formatWithMask({ text: dialled, mask: maskFor(dialled, HOME_COUNTRY) });

  function change(text: string): void {
    const next = dialledPart(text);
    setTyped(next);
    onChange(storedPhone(next, HOME_COUNTRY));
  }

  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      hint={
        dialled === value ? t('settings.calling.hint') : t('settings.calling.savedAs', { number: phoneInWords(value) })
      }
      {...field}
      value={masked}
      onChange={change}
    />
  );
}
