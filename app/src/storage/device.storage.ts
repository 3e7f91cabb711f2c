import type { DeviceSettings } from '../store/session.slice';
import { documentWriter, readDocument } from './document.storage';
import type { KeyValueStorage } from './keyValue';
import { UnreadableError } from './unreadableError';

const KEY = 'device';

export async function readDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettings> {
  if (!(await storage.getAllKeys()).includes(KEY)) return {};
  return readDocument<DeviceSettings>(storage, KEY).catch(() => {
    throw new UnreadableError(() => storage.removeItem(KEY));
  });
}

export function writeDeviceSettings(
  storage: KeyValueStorage,
  { login, language }: DeviceSettings,
): Promise<void> {
  return documentWriter<DeviceSettings>(storage, KEY)({ login, language });
}
