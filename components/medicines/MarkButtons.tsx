import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MarkStatus } from '../../core/medicines/schema';
import { useWording } from '../../lib/wording';
import { Banner, Button } from '../kit';

interface MarkButtonsProps {
  form: { busy: boolean; error?: string };
  asNeeded: boolean;
  given: boolean;
  onMark: (status: MarkStatus) => void;
}

export function MarkButtons({ form, asNeeded, given, onMark }: MarkButtonsProps): ReactNode {
  const { t } = useWording();
  const marking = (status: MarkStatus) => ({
    label: t(`medicines.status.${status}`),
    disabled: form.busy,
    onPress: () => onMark(status),
  });
  return (
    <>
      {form.error ? <Banner tone="danger" message={form.error} /> : null}
      {!given && !asNeeded && (
        <View className="flex-row gap-2">
          <Button {...marking('skipped')} compact variant="secondary" className="flex-1" />
          <Button {...marking('refused')} compact variant="secondary" className="flex-1" />
        </View>
      )}
      {given ? (
        <Button {...marking('given')} compact variant="quiet" label={t('medicines.sheet.givenAgain')} />
      ) : (
        <Button {...marking('given')} icon="checkmark" />
      )}
    </>
  );
}
