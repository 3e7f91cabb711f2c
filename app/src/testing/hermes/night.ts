import {
  editTime,
  endAssignment,
  endBreak,
  endShift,
  markMissed,
  noteAssignment,
  recordAllAsPlanned,
  setService,
  startActivity,
  startAssignment,
  startBreak,
  startShift,
  type Rule,
} from '@social-care-shift/core';
import { signingSummary } from '../../screens/signature/signature.view';
import { dayTotals } from '../../screens/timeEntries/timeEntries.view';
import type { Session } from '../../session/session';
import { SessionManager } from '../../session/sessionManager';
import { selectSyncStatus } from '../../store/status.selectors';
import { CREDENTIALS, SIGNING, todaysFixtures } from '../fixtures';
import { shown } from '../visits';
import { report, setClock } from './host';
import { ReportingPhone } from './phone';
import { inEachLanguage } from './words';

/** In UTC. At 01:00, Germany's clocks go back. */
const at = (time: string) => `2027-10-31T${time}Z`;

/** Records a shift without signal, starts the app again, and sends it. */
export async function workNight(): Promise<void> {
  setClock(at('00:00:00'));
  const phone = new ReportingPhone(todaysFixtures());
  const first = new SessionManager(phone);
  await first.start();
  report('sign-in', await first.signIn(CREDENTIALS));
  await first.session!.refreshPlan();

  phone.hasSignal = false;
  await record(first.session!);
  report('sync without signal', await first.session!.syncNow());
  first.session!.stop();

  phone.hasSignal = true;
  const second = new SessionManager(phone);
  await second.sendInBackground();
  const session = second.session!;
  await session.refreshPlan();
  const state = session.store.getState();
  inEachLanguage(() => report('signed', signingSummary(shown(session, 'a-1'))));
  report('totals', dayTotals(Object.values(state.journal.work.entries), Date.now()));
  for (const key of [...phone.storage.items.keys()].sort()) {
    report(`stored under ${key}`, phone.storage.items.get(key));
  }
  report('everything is sent', selectSyncStatus(state).isAllSent);
}

async function record(session: Session): Promise<void> {
  const { recorder, store } = session;
  const { catalogue } = store.getState().plan;
  const { copy } = shown(session, 'a-1');
  const start = { entity: 'assignment', entityId: 'a-1', edge: 'start' } as const;
  const taps: [string, Rule][] = [
    ['00:05:10', startShift],
    ['00:06:00', startActivity('travel')],
    ['00:40:50', startAssignment('a-1', copy)],
    ['00:41:00', endAssignment('a-1')],
    ['00:45:00', recordAllAsPlanned('a-1', catalogue)],
    ['00:46:00', setService('a-1', catalogue[2]!, 121)],
    ['00:47:00', setService('a-1', catalogue[2]!, 12.5)],
    ['00:48:00', noteAssignment('a-1', ' „Füße“ 🦶 \\ \u2028 ')],
    ['00:55:00', startBreak],
    ['01:10:30', endBreak],
    ['01:11:00', startAssignment('a-1', copy)],
    ['01:20:10', endAssignment('a-1')],
    ['01:21:00', editTime(start, Date.parse(at('00:35:00')))],
    ['01:50:00', markMissed('a-2', shown(session, 'a-2').copy, 'other', 'Tür zu')],
    ['02:15:00', endShift],
  ];
  for (const [time, rule] of taps) {
    setClock(at(time));
    report(`tap at ${time}`, await recorder.apply(rule));
  }
  report('signing', await recorder.sign('a-1', SIGNING));
}
