import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { totalCarbs } from '../../core/diet/meals';
import type { DietPlan } from '../../core/diet/schema';
import { useRecords } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Button, Card, EmptyState, List, Loaded, Screen, Tag, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { AssignSheet } from './AssignSheet';
import { usePlanPatients } from './usePlanPatients';

function PlanCard({ plan, onAssign }: { plan: DietPlan; onAssign: () => void }): ReactNode {
  const { t } = useWording();
  const count = usePlanPatients(plan.id);
  const days = new Set(plan.meals.map(({ day }) => day)).size || 1;
  const named = { plan: plan.name };
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row items-start justify-between gap-3">
          <Text size="lead" bold className="flex-1">
            {plan.name}
          </Text>
          <Tag tone="info" label={t(`diet.period.${plan.period}`)} />
        </View>
        <Text color="muted">{t('diet.carbsADay', { grams: Math.round(totalCarbs(plan.meals) / days) })}</Text>
        <Text size="caption" color="muted">
          {t('diet.onPlan', { count })}
        </Text>
        <WaitingMark id={plan.id} />
      </View>
      <View className="flex-row gap-3">
        <Button
          compact
          variant="secondary"
          className="flex-1"
          label={t('common.edit')}
          spokenLabel={t('diet.editNamed', named)}
          onPress={() => router.push(`/diet-plans/${plan.id}`)}
        />
        <Button
          compact
          variant="soft"
          className="flex-1"
          label={t('diet.assign')}
          spokenLabel={t('diet.assignNamed', named)}
          onPress={onAssign}
        />
      </View>
    </Card>
  );
}

export function PlanLibrary(): ReactNode {
  const { t } = useWording();
  const library = useRecords('dietPlan');
  const [assigning, setAssigning] = useState<DietPlan>();
  const add = { label: t('diet.addPlan'), onPress: () => router.push('/diet-plans/new') };
  return (
    <Screen
      tab
      title={t('kit.tabs.dietPlans')}
      scroll={false}
      footer={library.data.length > 0 && <Button icon="add" {...add} />}
    >
      <Loaded query={library}>
        {(plans) => (
          <List
            data={[...plans].sort((a, b) => a.name.localeCompare(b.name))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PlanCard plan={item} onAssign={() => setAssigning(item)} />}
            ListEmptyComponent={
              <EmptyState
                icon="restaurant-outline"
                title={t('diet.noPlans')}
                message={t('diet.noPlansHint')}
                action={{ ...add, icon: 'add' }}
              />
            }
          />
        )}
      </Loaded>
      {assigning && <AssignSheet plan={assigning} onClose={() => setAssigning(undefined)} />}
    </Screen>
  );
}
