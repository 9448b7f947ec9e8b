import { facilityRoutes } from './accounts/facilityRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { staffRoutes } from './accounts/staffRoutes';
import { alertRoutes } from './alerts/routes';
import { allergyRoutes } from './allergies/routes';
import { deviceRoutes } from './devices/routes';
import { dietRoutes } from './diet/routes';
import { eventRoutes } from './events/routes';
import { entriesRoute } from './http/entries';
import type { Route } from './http/route';
import { insightRoutes } from './insights/routes';
import { medicineRoutes } from './medicines/routes';
import { operationRoutes } from './operations/routes';
import { patientRoutes } from './patients/routes';
import { readingRoutes } from './readings/routes';

const SUBJECT_ROUTES: Route[] = [
  ...operationRoutes,
  ...signInRoutes,
  ...facilityRoutes,
  ...staffRoutes,
  ...patientRoutes,
  ...readingRoutes,
  ...alertRoutes,
  ...allergyRoutes,
  ...medicineRoutes,
  ...deviceRoutes,
  ...dietRoutes,
  ...eventRoutes,
  ...insightRoutes,
];

export const ROUTES: Route[] = [...SUBJECT_ROUTES, entriesRoute(SUBJECT_ROUTES)];
