import type { Alert } from '../../core/alerts/schema';
import { calls } from '../../core/api/calls';
import { isDoubleDose } from '../../core/medicines/doubleDose';
import type { DoseMark } from '../../core/medicines/schema';
import { after, before, DAY, type Instant } from '../../core/time/instants';
import { raiseAlerts } from '../alerts/raise';
import { resolveAlerts } from '../alerts/resolve';
import type { Database } from '../database/schema';
import { onChange, onCreate } from '../http/recordRoutes';
import type { Route } from '../http/route';
import { marksBetween, ordersOf } from './queries';
import { watchDoses } from './sweep';

const LONGEST_GAP = 7 * DAY;

const marksAround = (db: Database, { patientId, dueAt }: DoseMark, reach: number): Promise<DoseMark[]> =>
  marksBetween(db, patientId, before(dueAt, reach), after(dueAt, reach));

const isAbout = ({ facts }: Alert, dueAt: Instant): boolean => facts?.about === 'dose' && facts.dueAt === dueAt;

export const markRoutes: Route[] = [
  onCreate(calls.markDose, {
    async after(mark, { write, gate, db }) {
      const { patientId, seriesId, dueAt } = mark;
      const series = (await ordersOf(db, patientId)).filter((order) => order.seriesId === seriesId);
      const where = (alert: Alert): boolean => isAbout(alert, dueAt) && series.some(({ id }) => id === alert.sourceId);
      await resolveAlerts(write, { patientId, kind: 'missed_dose', where }, 'marked_late');

      const order = gate.linked('medication', mark.medicationId);
      const patient = await write.lockPatient(patientId);
      if (patient && isDoubleDose(mark, order, await marksAround(db, mark, order.asNeeded ? LONGEST_GAP : DAY))) {
        const facts = { about: 'dose', medicine: order.name, dueAt } as const;
        await raiseAlerts(write, patient, [{ kind: 'double_dose', sourceId: order.id, facts }], mark.byStaff);
      }
    },
  }),

  onChange(calls.retractDoseMark, {
    async after(retracted, _previous, { write, db }) {
      const { patientId, seriesId, dueAt } = retracted;
      const series = (await ordersOf(db, patientId)).filter((order) => order.seriesId === seriesId);
      const marks = await marksAround(db, retracted, 2 * LONGEST_GAP);
      const isGroundless = (alert: Alert): boolean => {
        const order = series.find(({ id }) => id === alert.sourceId);
        const own = marks.filter((mark) => mark.medicationId === alert.sourceId && isAbout(alert, mark.dueAt));
        return order !== undefined && own.length > 0 && !own.some((mark) => isDoubleDose(mark, order, marks));
      };
      await resolveAlerts(write, { patientId, kind: 'double_dose', where: isGroundless }, 'entered_in_error');
      await watchDoses(write, patientId, dueAt);
    },
  }),
];
