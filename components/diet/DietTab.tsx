import { useState, type ReactNode } from 'react';
import { intakeOf, plannedMeals, servingsOn, type Serving } from '../../core/diet/meals';
import { CHART_CARE_DAYS } from '../../core/patients/chart';
import type { Patient } from '../../core/patients/schema';
import { addDays, type CalendarDate } from '../../core/time/zones';
import { useChart, useRecords, useRecordsOf } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useToday } from '../../lib/today';
import { useWording } from '../../lib/wording';
import { AllergiesInFull } from '../allergies/AllergySummary';
import { Loaded, ScrollBody, Stepper } from '../kit';
import { AssignedPlans } from './AssignedPlans';
import { IntakeChart } from './IntakeChart';
import { ServingCard } from './ServingCard';

const CHARTED_DAYS = 7;
/** The chart holds whole days of meal records only this far back. */
const EARLIEST_DAY = 1 - CHART_CARE_DAYS;

export function DietTab({ patient }: { patient: Patient }): ReactNode {
  const { day } = useWording();
  const [now, today] = [useNow(), useToday()];
  const [daysAhead, setDaysAhead] = useState(0);
  const plans = useRecords('dietPlan');
  const assignments = useRecordsOf('dietAssignment', patient.id);
  const chart = useChart(patient.id);

  const date = addDays(today, daysAhead);
  const servings = (on: CalendarDate): Serving[] =>
    servingsOn(on, plannedMeals(assignments.data, plans.data, on), chart.data.mealRecord);
  const week = Array.from({ length: CHARTED_DAYS }, (_, index) => addDays(today, index + 1 - CHARTED_DAYS));

  return (
    <Loaded<unknown> query={[plans, assignments].find(({ status }) => status !== 'ready') ?? chart}>
      {() => (
        <ScrollBody>
          <AllergiesInFull patient={patient} />
          <Stepper
            span="day"
            shown={day(date, now)}
            atEarliest={daysAhead === EARLIEST_DAY}
            onStep={(direction) => setDaysAhead(daysAhead + direction)}
          />
          {servings(date).map((serving) => (
            <ServingCard
              key={serving.slot}
              patientId={patient.id}
              date={date}
              serving={serving}
              recordable={daysAhead <= 0}
            />
          ))}
          <IntakeChart days={week.map((on) => ({ date: on, ...intakeOf(servings(on)) }))} />
          <AssignedPlans patient={patient} plans={plans.data} assignments={assignments.data} />
        </ScrollBody>
      )}
    </Loaded>
  );
}
