import type { Period } from '..';
import { instant } from './carer';

export const period = (start: string, end?: string): Period => ({
  start: instant(start),
  end: end && instant(end),
});

export const dayInBerlin = (time: string) =>
  new Date(time).toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });
