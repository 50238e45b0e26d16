import type { Clock } from '@/services/types';

export class FakeClock implements Clock {
  timeZone: string;
  offsetMs = 0;

  private readonly getBaseTime: () => number;

  /** Pass a constant function for a stopped clock, or Date.now for one that runs. */
  constructor(getBaseTime: () => number, timeZone: string) {
    this.getBaseTime = getBaseTime;
    this.timeZone = timeZone;
  }

  getTime(): number {
    return this.getBaseTime() + this.offsetMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  reset(): void {
    this.offsetMs = 0;
  }

  setTime(time: number): void {
    this.offsetMs = time - this.getBaseTime();
  }
}
