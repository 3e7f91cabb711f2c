import { MINUTE } from './instant';

/** How far a manual edit may lie from the time that the clock captured. */
export const EDIT_TOLERANCE = 15 * MINUTE;
