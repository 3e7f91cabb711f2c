import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { createHttpGateway } from '../backend/gateway.http';
import { gatewayUrl } from '../config/gatewayUrl';
import { watchForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { secrets } from '../platform/secrets';
import type { Device } from './device';

export function createExpoDevice(): Device {
  return {
    storage: AsyncStorage,
    secrets,
    gateway: createHttpGateway(gatewayUrl()),
    watchNetwork,
    watchForeground,
    now: () => Date.now(),
    timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    newId: randomUUID,
    random: Math.random,
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
