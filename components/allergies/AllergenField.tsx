import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { identifyAllergen, suggestAllergens } from '../../core/allergies/allergens';
import { MAX_NAME } from '../../core/api/fields';
import { namesIn } from '../../core/drugs/wording';
import { useWording } from '../../lib/wording';
import { Banner, Button, TextField, type TextFieldProps } from '../kit';

/** Suggests names that the check knows, and says how the text will be read. */
export function AllergenField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t, language } = useWording();
  const [picked, setPicked] = useState(field.value);
  const typed = field.value.trim();
  const reading = identifyAllergen(typed);
  const names = namesIn(reading, language);
  const suggestions = field.value === picked ? [] : suggestAllergens(typed);

  function pick(name: string): void {
    setPicked(name);
    field.onChange(name);
  }

  return (
    <View className="gap-2">
      <TextField
        {...field}
        label={t('allergies.allergen')}
        hint={names ? t('allergies.readAs', { names }) : t('allergies.allergenHint')}
        autoCorrect={false}
        maxLength={MAX_NAME}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('allergies.suggestions')} className="flex-row flex-wrap gap-2">
          {suggestions.map((name) => (
            <Button key={name} compact variant="soft" label={name} className="max-w-full" onPress={() => pick(name)} />
          ))}
        </View>
      )}
      {reading.complete && !names && <Banner tone="info" message={t('allergies.saysNone')} />}
      {!reading.complete && typed.length > 1 && suggestions.length === 0 && (
        <Banner
          tone="warning"
          title={t('allergies.notRecognised')}
          message={t('allergies.notRecognisedHelp', { words: reading.unknownWords.join(' ') || typed })}
        />
      )}
    </View>
  );
}
