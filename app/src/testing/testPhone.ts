import { FakeGateway, type Fixtures } from '../backend/gateway.fake';
import type { Session } from '../session/session';
import { SessionManager } from '../session/sessionManager';
import { CREDENTIALS, todaysFixtures } from './fixtures';
import { TestDevice } from './testDevice';

export interface TestPhone {
  gateway: FakeGateway;
  device: TestDevice<FakeGateway>;
  sessionManager: SessionManager;
}

/** The app without its screens, on memory and the fake gateway, not yet started. */
export function testPhone(fixtures: Fixtures = todaysFixtures()): TestPhone {
  const gateway = new FakeGateway(fixtures);
  const device = new TestDevice(gateway);
  return { gateway, device, sessionManager: new SessionManager(device) };
}

/** Signed in with the plan loaded. End the test with `session.stop()`. */
export async function signedInPhone(
  fixtures?: Fixtures,
): Promise<TestPhone & { session: Session }> {
  const parts = testPhone(fixtures);
  await parts.sessionManager.start();
  await parts.sessionManager.signIn(CREDENTIALS);
  const { session } = parts.sessionManager;
  if (!session) throw new Error('The fake gateway refused the sign-in');
  await session.refreshPlan();
  return { ...parts, session };
}
