import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { assignmentOn, byPrecedence, isOngoing } from '../../core/diet/meals';
import type { DietAssignment, DietPlan } from '../../core/diet/schema';
import type { Patient } from '../../core/patients/schema';
import { addDays } from '../../core/time/zones';
import { save } from '../../lib/outbox';
import { useToday } from '../../lib/today';
import { useWording } from '../../lib/wording';
import { attempt, Button, confirm, Row, RowGroup, Section, Text } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { AssignSheet } from './AssignSheet';

interface AssignedPlansProps {
  patient: Patient;
  plans: DietPlan[];
  assignments: DietAssignment[];
}

export function AssignedPlans({ patient, plans, assignments }: AssignedPlansProps): ReactNode {
  const { t, date } = useWording();
  const today = useToday();
  const [assigning, setAssigning] = useState(false);
  const inForce = assignmentOn(assignments, plans, today);

  async function end({ id }: DietAssignment, plan: DietPlan): Promise<void> {
    const title = t('diet.endTitle', { plan: plan.name, name: patient.name });
    if (!(await confirm({ title, confirmLabel: t('diet.end'), danger: true }))) return;
    await attempt(() => save('endDietAssignment', { id, body: { endDate: addDays(today, -1) } }), t('common.saved'));
  }

  function standing(assignment: DietAssignment): string {
    const start = { date: date(assignment.startDate) };
    if (assignment === inForce) return t('diet.since', start);
    return assignment.startDate > today ? t('diet.startsOn', start) : t('diet.replaced');
  }

  const rows = assignments
    .filter((assignment) => isOngoing(assignment, today))
    .sort(byPrecedence)
    .flatMap((assignment) => {
      const plan = plans.find(({ id }) => id === assignment.planId);
      if (!plan) return [];
      const spokenLabel = t('diet.endNamed', { plan: plan.name });
      return (
        <Row
          key={assignment.id}
          title={plan.name}
          detail={`${t(`diet.period.${plan.period}`)} · ${standing(assignment)}`}
          onPress={() => router.push(`/diet-plans/${plan.id}`)}
          action={
            <Button
              compact
              variant="quietDanger"
              label={t('diet.end')}
              spokenLabel={spokenLabel}
              onPress={() => end(assignment, plan)}
            />
          }
        >
          <WaitingMark id={assignment.id} />
        </Row>
      );
    });

  return (
    <Section title={t('diet.plans')}>
      {rows.length ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Text color="muted" className="px-1">
          {t('diet.noPlanAssigned')}
        </Text>
      )}
      <Button
        variant="secondary"
        label={t(plans.length ? 'diet.assignPlan' : 'diet.addPlan')}
        onPress={() => (plans.length ? setAssigning(true) : router.push('/diet-plans/new'))}
      />
      {assigning && <AssignSheet patient={patient} onClose={() => setAssigning(false)} />}
    </Section>
  );
}
