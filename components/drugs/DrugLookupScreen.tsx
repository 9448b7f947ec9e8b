import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { factsAbout } from '../../core/drugs/medicine';
import { useWording } from '../../lib/wording';
import { Card, Screen, Text } from '../kit';
import { CatalogueNotice } from './CatalogueNotice';
import { DrugSearch } from './DrugSearch';
import { Precautions } from './Precautions';

const FACTS = ['contains', 'classes', 'brands', 'code'] as const;

function Facts({ name }: { name: string }): ReactNode {
  const { t, language } = useWording();
  const facts = factsAbout({ name }, language);
  const known = FACTS.filter((fact) => facts[fact].length > 0);
  if (known.length === 0) return null;
  return (
    <Card>
      {known.map((fact) => (
        <View key={fact}>
          <Text size="caption" color="muted">
            {t(`allergies.drugs.${fact}`)}
          </Text>
          <Text bold={fact === 'contains'}>{facts[fact].join(', ')}</Text>
        </View>
      ))}
    </Card>
  );
}

/** `/drugs` searches, and `/drugs?name=` shows one medicine. */
export function DrugLookupScreen(): ReactNode {
  const { t } = useWording();
  const [name] = [useLocalSearchParams().name].flat();
  return (
    <Screen title={name || t('allergies.drugs.lookUp')}>
      {name ? (
        <>
          <Facts name={name} />
          <Precautions medicine={{ name }} />
        </>
      ) : (
        <DrugSearch listedOnly onPick={(drug) => router.push({ pathname: '/drugs', params: { name: drug.name } })} />
      )}
      <View className="pt-4">
        <CatalogueNotice />
      </View>
    </Screen>
  );
}
