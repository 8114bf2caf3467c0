import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { Clock, Device, Unsubscribe } from '../application/device.ts';
import { biometrics } from './biometrics';
import { openDatabase } from './database';
import { sendHttp } from './http.ts';
import { watchNetwork } from './network';
import { photos } from './photos.ts';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { system } from './system';

const clock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDevice(): Device {
  return {
    ...system(),
    openDatabase,
    secrets,
    biometrics,
    network: watchNetwork(),
    clock,
    photos,
    sharing,
    sendHttp,
    newId: () => randomUUID(),
    onForeground,
    isDevelopment: __DEV__,
  };
}
