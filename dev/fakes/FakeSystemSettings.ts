import type { SystemSettings } from '@/services/types';

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: ('app' | 'exactAlarm')[] = [];

  openAppSettings = async (): Promise<void> => {
    this.openedPages.push('app');
  };

  openExactAlarmSettings: SystemSettings['openExactAlarmSettings'] = async () => {
    this.openedPages.push('exactAlarm');
  };
}
