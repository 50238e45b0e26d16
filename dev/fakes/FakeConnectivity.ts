import type { Connectivity, Unsubscribe } from '@/services/types';

import { Listeners } from './Listeners';

export class FakeConnectivity implements Connectivity {
  isConnected = true;

  private readonly listeners = new Listeners<boolean>();

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.listeners.add(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.emit(isConnected);
  }
}
