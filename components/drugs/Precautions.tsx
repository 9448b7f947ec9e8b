import type { ReactNode } from 'react';
import { View } from 'react-native';
import { identifyMedicine, precautionsFor } from '../../core/drugs/medicine';
import type { Named } from '../../core/drugs/schema';
import { namesIn } from '../../core/drugs/wording';
import { useWording } from '../../lib/wording';
import { Card, Divider, Section, Text } from '../kit';

export function Precautions({ medicine }: { medicine: Named }): ReactNode {
  const { t, language } = useWording();
  const identified = identifyMedicine(medicine);
  const sentences = precautionsFor(medicine, language);
  return (
    <Section title={t('allergies.drugs.precautions')}>
      <Card>
        {sentences.length === 0 ? (
          <Text color="muted">{t('allergies.drugs.noPrecautions')}</Text>
        ) : (
          <>
            {!identified.complete && (
              <Text color="low" bold>
                {t('allergies.drugs.partlyKnown', { names: namesIn(identified, language) })}
              </Text>
            )}
            <View role="list" className="gap-3">
              {sentences.map((sentence) => (
                <View key={sentence} role="listitem" className="flex-row gap-3">
                  <Text aria-hidden color="primary" bold>
                    •
                  </Text>
                  <Text className="flex-1">{sentence}</Text>
                </View>
              ))}
            </View>
            <Divider />
            <Text size="caption" color="muted">
              {t('allergies.drugs.unreviewed')}
            </Text>
          </>
        )}
      </Card>
    </Section>
  );
}
