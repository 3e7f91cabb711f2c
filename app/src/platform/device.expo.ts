import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { createHttpGateway } from '../backend/gateway.http';
import { gatewayUrl } from '../config/gatewayUrl';
import type { Device } from './device';
import { watchForeground } from './foreground';
import { watchNetwork } from './network';
import { secrets } from './secrets';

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
