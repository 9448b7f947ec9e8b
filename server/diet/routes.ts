import { calls } from '../../core/api/calls';
import { isOngoing, plannedMeals } from '../../core/diet/meals';
import { addDays, dateIn } from '../../core/time/zones';
import { findRecords } from '../database/queries';
import { onChange, onCreate, onList, wholeList } from '../http/recordRoutes';
import { onRequest, type Route } from '../http/route';

export const dietRoutes: Route[] = [
  onList(calls.listDietPlans, (query) => query.where('removedAt', 'is', null)),
  onCreate(calls.addDietPlan),
  onChange(calls.editDietPlan),

  onChange(calls.removeDietPlan, {
    // Also the assignments of patients whom the caller cannot see.
    async after(plan, _, { db, write, origin }) {
      const today = dateIn(origin.at, origin.facility.timeZone);
      const assignments = await db.selectFrom('dietAssignment').selectAll().where('planId', '=', plan.id).execute();
      for (const assignment of assignments.filter((it) => isOngoing(it, today))) {
        await write.update('dietAssignment', assignment, { endDate: addDays(today, -1) });
      }
    },
  }),

  onList(calls.listDietAssignments),
  onCreate(calls.assignDietPlan),
  onChange(calls.endDietAssignment),
  onCreate(calls.recordMeal),

  onRequest(calls.listMeals, async ({ subject, db, query: { date } }) => {
    const assignments = await db.selectFrom('dietAssignment').selectAll().where('patientId', '=', subject.id).execute();
    const plans = await findRecords(
      db,
      'dietPlan',
      assignments.map(({ planId }) => planId),
    );
    return wholeList(plannedMeals(assignments, plans, date));
  }),
];
