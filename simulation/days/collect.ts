import { SECOND } from '@social-care-shift/core';
import { isDismissible } from '../../app/src/sync/state/outbox';
import { thingOf } from '../oracle/facts';
import { wronglyShownOpen } from '../oracle/shownOpen';
import type { Carer } from '../rig/carer';
import type { Office } from '../rig/office';
import { sleep } from '../rig/time';
import { calmDown } from './mishaps';

/**
 * With the faults over, every carer opens the app once more on each phone that they used, and taps
 * nothing. Resolves to what is still stuck on a phone after that: unsent, or wrongly shown as open.
 */
export async function collect(office: Office, carers: Carer[], drawer: Carer[]): Promise<string[]> {
  const stuck: string[] = [];
  // Whoever is still signed in on a shared phone has to go first.
  for (const carer of [...carers, ...carers, ...drawer])
    stuck.push(...(await drain(carer, office)));
  for (const { id, handset } of [...carers, ...drawer]) {
    const left = handset.disk.keys.filter((key) => key.startsWith('account/'));
    if (left.length > 0) stuck.push(`After signing out, ${id}'s phone holds ${left.join(', ')}`);
  }
  return stuck;
}

async function drain(carer: Carer, office: Office): Promise<string[]> {
  const { handset } = carer;
  calmDown(handset);
  await handset.launch();
  // Long enough to learn that the session has ended.
  await sleep(30 * SECOND);
  if (!handset.sessionManager?.session) await carer.signIn();
  if (!carer.isSignedIn) return [];
  await carer.waitUntilSent();
  // Whether these refusals were right is for the audit to say.
  for (const { id } of carer.outbox.filter(isDismissible)) await carer.session.dismiss(id);
  // A refresh may just have ended something that another phone left running.
  await carer.waitUntilSent();
  const stuck = carer.outbox.map(
    ({ entity, entityId }) => `${thingOf(carer.id, entity, entityId)} is still in the outbox`,
  );
  // A state that has just lost to another phone's gives way with the refresh that follows.
  await sleep(30 * SECOND);
  stuck.push(...(await wronglyShownOpen(carer, office)));
  await handset.sessionManager?.signOut();
  handset.kill();
  return stuck;
}
