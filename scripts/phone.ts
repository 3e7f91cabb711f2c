import { networkInterfaces } from 'node:os';
import { runDemo } from '../server/cli/runDemo';
import { buildParts } from './build';
import { runExpo, runScript } from './run';

function addressInLocalNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!found) throw new Error("This machine is in no network. Join the phone's Wi-Fi first.");
  return found.address;
}

// A machine with several networks names the phone's in HOST.
runScript(async () => {
  const address = process.env.HOST || addressInLocalNetwork();
  process.env.HOST ||= '0.0.0.0';
  await buildParts(['demo', 'web']);
  const gateway = `http://${address}:${await runDemo({})}`;
  console.log(`The phone will use ${gateway}, which everybody in this network can reach.`);
  console.log('On an iPhone, Expo Go must be signed in to the same account as `npx expo login`.\n');
  try {
    await runExpo(['start', ...process.argv.slice(2)], {
      EXPO_PUBLIC_GATEWAY_URL: gateway,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    });
  } finally {
    // Expo reads Ctrl+C as a key, so the gateway gets no signal of its own.
    process.emit('SIGTERM', 'SIGTERM');
  }
});
