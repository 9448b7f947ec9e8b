import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Refusal } from '../../core/api/refusal';
import { PLAN_PERIODS, SLOTS, type DietPlan } from '../../core/diet/schema';
import { WEEK_FROM_MONDAY } from '../../core/time/zones';
import { newId } from '../../lib/api';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import {
  Button,
  Card,
  Chips,
  confirm,
  FormScreen,
  goBack,
  Segments,
  showMessage,
  Text,
  TextField,
  useForm,
} from '../kit';
import { CopyDaySheet } from './CopyDaySheet';
import { DeletePlanButton } from './DeletePlanButton';
import { MealFields } from './MealFields';
import { draftOf, hasMeals, mealsOf, typedTotal, type DayDraft, type PlanDraft } from './planDraft';

const MONDAY = 1;

export function PlanEditor({ plan }: { plan?: DietPlan }): ReactNode {
  const { t, weekday } = useWording();
  const [chosenDay, setChosenDay] = useState(MONDAY);
  const [copying, setCopying] = useState(false);

  function mealsShowingAnyProblem(draft: PlanDraft): DietPlan['meals'] {
    try {
      return mealsOf(draft);
    } catch (error) {
      if (error instanceof Refusal && error.field) setChosenDay(Number(error.field.split('.')[1]));
      throw error;
    }
  }

  const form = useForm<PlanDraft>({
    initial: draftOf(plan),
    async onSubmit(draft, changed) {
      const menu = { period: draft.period, meals: mealsShowingAnyProblem(draft) };
      if (!plan) await save('addDietPlan', { body: { id: newId(), name: draft.name, ...menu } });
      else {
        const body = { ...('name' in changed && { name: draft.name }), ...((changed.period || changed.days) && menu) };
        await save('editDietPlan', { id: plan.id, body });
      }
      showMessage(t('common.saved'));
      goBack();
    },
  });

  const { period, days } = form.values;
  const day = period === 'daily' ? 0 : chosenDay;
  const shown = days[day] as DayDraft;
  const copyTo = (targets: readonly number[]): void =>
    form.set(
      'days',
      days.map((draft, index) => (targets.includes(index) ? structuredClone(shown) : draft)),
    );
  // Every day's fields are bound, so that a problem on a hidden day is waiting beside its field once that day shows.
  const fields = days.map((_, index) =>
    SLOTS.map((slot) => ({
      slot,
      items: form.field(`days.${index}.${slot}.items`),
      carbs: form.field(`days.${index}.${slot}.carbs`),
    })),
  );

  async function changePeriod(next: PlanDraft['period']): Promise<void> {
    if (next === period) return;
    const losesMeals =
      next === 'daily' && days.some((other) => hasMeals(other) && JSON.stringify(other) !== JSON.stringify(shown));
    const title = t('diet.toDaily.title', { day: weekday(day, 'long') });
    if (
      losesMeals &&
      !(await confirm({
        title,
        message: t('diet.toDaily.message'),
        confirmLabel: t('diet.toDaily.confirm'),
        danger: true,
      }))
    )
      return;
    copyTo(WEEK_FROM_MONDAY);
    form.set('period', next);
  }

  return (
    <FormScreen form={form} title={t(plan ? 'diet.editPlan' : 'diet.newPlan')}>
      <Card>
        <TextField label={t('diet.planName')} hint={plan && t('diet.editReaches')} {...form.field('name')} />
        <Chips
          label={t('diet.repeats')}
          options={PLAN_PERIODS.map((value) => ({ value, label: t(`diet.period.${value}`) }))}
          value={period}
          onChange={changePeriod}
        />
      </Card>
      {period === 'weekly' && (
        <Segments
          label={t('diet.day')}
          options={WEEK_FROM_MONDAY.map((value) => ({ value: `${value}`, label: weekday(value) }))}
          value={`${day}`}
          onChange={(value) => setChosenDay(Number(value))}
        />
      )}
      <Card>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text color="muted">{t('diet.dayTotal')}</Text>
          <Text size="title" bold aria-live="polite">
            {t('diet.carbs', { grams: typedTotal(shown) })}
          </Text>
        </View>
        {fields[day]?.map((meal) => (
          <MealFields key={`${day} ${meal.slot}`} {...meal} />
        ))}
        {period === 'weekly' && (
          <Button
            compact
            variant="soft"
            icon="copy-outline"
            label={t('diet.copyDay')}
            onPress={() => setCopying(true)}
          />
        )}
      </Card>
      {plan && <DeletePlanButton plan={plan} />}
      {copying && <CopyDaySheet from={day} onCopy={copyTo} onClose={() => setCopying(false)} />}
    </FormScreen>
  );
}
