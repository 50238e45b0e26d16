import { device as realDevice } from '@/services/device';
import type { PermissionStatus, Services } from '@/services/types';
import { randomUUID } from 'expo-crypto';

import { browserDatabase, browserFiles, browserSharing, browserSnapshotFiles } from './browserStorage';
import { FakeAdSlot } from '../fakes/FakeAdSlot';
import { FakeClock } from '../fakes/FakeClock';
import { FakeConnectivity } from '../fakes/FakeConnectivity';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeReminders } from '../fakes/FakeReminders';
import { FakeSystemSettings } from '../fakes/FakeSystemSettings';

const SYSTEM_STATE_KEY = 'systemState';

export interface PreviewServices extends Services {
  clock: FakeClock;
  device: FakeDevice;
  reminders: FakeReminders;
  connectivity: FakeConnectivity;
}

/** What a phone's system would remember across launches. */
interface SystemState {
  clockOffsetMs?: number;
  permission?: PermissionStatus;
  isConnected?: boolean;
  fontScale?: number;
}

export function createPreviewServices(overrides: SystemState): PreviewServices {
  const state: SystemState = { ...JSON.parse(localStorage.getItem(SYSTEM_STATE_KEY) ?? '{}'), ...overrides };
  const clock = new FakeClock(() => Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  const device = new FakeDevice();
  const reminders = new FakeReminders(clock);
  const connectivity = new FakeConnectivity();

  clock.offsetMs = state.clockOffsetMs ?? 0;
  device.locale = realDevice.getLocale();
  device.fontScale = state.fontScale ?? 1;
  reminders.permission = state.permission ?? 'undetermined';
  connectivity.isConnected = state.isConnected ?? true;

  addEventListener('pagehide', () => {
    const { permission } = reminders;
    const saved: SystemState = {
      clockOffsetMs: clock.offsetMs,
      permission,
      isConnected: connectivity.isConnected,
    };
    localStorage.setItem(SYSTEM_STATE_KEY, JSON.stringify(saved));
  });
  addEventListener('visibilitychange', () => device.setForeground(!document.hidden));
  // The capture phase, because react-native-web's TextInput stops key events from bubbling.
  addEventListener('keydown', ({ key }) => key === 'Escape' && device.pressBackButton(), true);

  return {
    database: browserDatabase,
    clock,
    device,
    createId: randomUUID,
    logError: console.error,
    reminders,
    connectivity,
    files: browserFiles,
    snapshotFiles: browserSnapshotFiles,
    sharing: browserSharing,
    systemSettings: new FakeSystemSettings(),
    AdSlot: FakeAdSlot,
    DatePicker: FakeDatePicker,
  };
}
