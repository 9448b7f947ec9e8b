import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../lib/wording';
import { Text } from '../kit';

/** Who wrote the catalogue, and the credit that NLM asks of a product that uses RxNorm codes. */
export function CatalogueNotice(): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-2 px-1">
      <Text size="caption" color="muted">
        {t('allergies.drugs.notice')}
      </Text>
      <Text size="caption" color="muted">
        {t('allergies.drugs.credit')}
      </Text>
    </View>
  );
}
