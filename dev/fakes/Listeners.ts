import type { Unsubscribe } from '@/services/types';

export class Listeners<Value = void> {
  private listeners: ((value: Value) => void)[] = [];

  get size(): number {
    return this.listeners.length;
  }

  add(listener: (value: Value) => void): Unsubscribe {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  }

  emit(value: Value): void {
    for (const listener of this.listeners) listener(value);
  }

  emitToLast(value: Value): void {
    this.listeners.at(-1)?.(value);
  }
}
