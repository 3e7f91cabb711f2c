import { passwordRoute } from '../auth/routes';
import { officeMessageRoute } from '../chat/routes';
import type { Context } from '../context';
import type { Server } from '../http/server';
import { assignmentRoute } from './assignments';
import { exportRoutes } from './exports/routes';
import { feedRoute } from './feed/routes';
import { importRoute } from './import/routes';
import { recordRoutes } from './record/routes';
import { statementRoutes } from './statement/routes';

/** All of these need the office key, and find its owner in `request.organisation`. */
export const OFFICE_ROUTES: ((app: Server, context: Context) => void)[] = [
  importRoute,
  feedRoute,
  assignmentRoute,
  recordRoutes,
  statementRoutes,
  exportRoutes,
  officeMessageRoute,
  passwordRoute,
];
