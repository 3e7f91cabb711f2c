import { FakeGateway, type Fixtures } from '../../backend/gateway.fake';
import type { Account } from '../account';
import { Phone } from '../phone';
import { CREDENTIALS, todaysFixtures } from './fixtures';
import { TestDevice } from './testDevice';

export interface TestPhone {
  gateway: FakeGateway;
  device: TestDevice<FakeGateway>;
  phone: Phone;
}

/** The real services on memory and the fake gateway, not yet started. */
export function testPhone(fixtures: Fixtures = todaysFixtures()): TestPhone {
  const gateway = new FakeGateway(fixtures);
  const device = new TestDevice(gateway);
  return { gateway, device, phone: new Phone(device) };
}

/** Signed in with the plan loaded. End the test with `account.stop()`. */
export async function signedInPhone(
  fixtures?: Fixtures,
): Promise<TestPhone & { account: Account }> {
  const parts = testPhone(fixtures);
  await parts.phone.start();
  await parts.phone.signIn(CREDENTIALS);
  const { account } = parts.phone;
  if (!account) throw new Error('The fake gateway refused the sign-in');
  await account.refreshPlan();
  return { ...parts, account };
}
