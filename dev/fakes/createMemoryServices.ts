import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/types';

import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDevice } from './FakeDevice';
import { FakeFiles, FakeSharing, FakeSnapshotFiles } from './fakeFiles';
import { FakeReminders } from './FakeReminders';
import { FakeSystemSettings } from './FakeSystemSettings';
import { MemoryDatabase } from './MemoryDatabase';

export interface MemoryServices extends Services {
  database: MemoryDatabase;
  clock: FakeClock;
  device: FakeDevice;
  reminders: FakeReminders;
  connectivity: FakeConnectivity;
  files: FakeFiles;
  snapshotFiles: FakeSnapshotFiles;
  sharing: FakeSharing;
  systemSettings: FakeSystemSettings;
  loggedErrors: { message: string; error: unknown }[];
}

/** Services for Node, with a stopped clock. The two components render nothing; screen tests replace them. */
export function createMemoryServices(time: number, timeZone: string): MemoryServices {
  const clock = new FakeClock(() => time, timeZone);
  const loggedErrors: MemoryServices['loggedErrors'] = [];
  return {
    database: new MemoryDatabase(),
    clock,
    device: new FakeDevice(),
    createId: randomUUID,
    loggedErrors,
    logError: (message, error) => loggedErrors.push({ message, error }),
    reminders: new FakeReminders(clock),
    connectivity: new FakeConnectivity(),
    files: new FakeFiles(),
    snapshotFiles: new FakeSnapshotFiles(),
    sharing: new FakeSharing(),
    systemSettings: new FakeSystemSettings(),
    AdSlot: () => null,
    DatePicker: () => null,
  };
}
