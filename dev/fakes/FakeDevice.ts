import type { DeviceLocale } from '@/locales/types';
import type { Device, Unsubscribe } from '@/services/types';

import { Listeners } from './Listeners';

export class FakeDevice implements Device {
  locale: DeviceLocale = { languageCode: 'en', regionCode: 'US', uses24HourClock: false };
  fontScale = 1;
  colorScheme = 'system';

  private readonly foregroundListeners = new Listeners<boolean>();
  private readonly backListeners = new Listeners();

  getLocale(): DeviceLocale {
    return this.locale;
  }

  getFontScale(): number {
    return this.fontScale;
  }

  setColorScheme(theme: string): void {
    this.colorScheme = theme;
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundListeners.add(listener);
  }

  subscribeToBackButton(listener: () => void): Unsubscribe {
    return this.backListeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    this.foregroundListeners.emit(isForeground);
  }

  pressBackButton(): void {
    this.backListeners.emitToLast();
  }
}
