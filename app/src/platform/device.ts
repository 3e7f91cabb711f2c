import type { Gateway } from '../backend/gateway';
import type { KeyValueStorage, SecretStorage } from '../storage/keyValue';

type Watch = (listener: (value: boolean) => void) => () => void;

/** All that sync, session and chat need from the outside. Tests and the simulation bring their own. */
export interface Device {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  gateway: Gateway;
  watchNetwork: Watch;
  watchForeground: Watch;
  now: () => number;
  timeZone: () => string;
  newId: () => string;
  random: () => number;
  sha256: (text: string) => Promise<string>;
}
