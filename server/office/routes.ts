import type { Context } from '../context';
import type { Server } from '../http/server';

/** All of these need the office key, and find its owner in `request.organisation`. */
export const OFFICE_ROUTES: ((app: Server, context: Context) => void)[] = [];
