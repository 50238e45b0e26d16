import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from '@/app/App';
import { EmptyAdSlot } from '@/components/platform/EmptyAdSlot';
import { NativeDatePicker } from '@/components/platform/NativeDatePicker';
import { clock } from '@/services/clock';
import { createConnectivity } from '@/services/connectivity';
import { database } from '@/services/database';
import { device } from '@/services/device';
import { files } from '@/services/files';
import { createReminders } from '@/services/reminders';
import { sharing } from '@/services/sharing';
import { snapshotFiles } from '@/services/snapshotFiles';
import { createSystemSettings } from '@/services/systemSettings';
import type { Services } from '@/services/types';

const services: Services = {
  database,
  clock,
  device,
  createId: randomUUID,
  logError: console.error,
  reminders: createReminders(),
  connectivity: createConnectivity(),
  files,
  snapshotFiles,
  sharing,
  systemSettings: createSystemSettings(),
  AdSlot: EmptyAdSlot,
  DatePicker: NativeDatePicker,
};

registerRootComponent(() => createElement(App, { services }));
