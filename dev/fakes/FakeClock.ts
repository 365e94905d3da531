import dayjs from 'dayjs';
import type { Clock } from '../../src/platform/adapters';

/** A clock that runs at normal speed, at an adjustable offset from the real time. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** `localDateTime` is `YYYY-MM-DDTHH:mm` in the process's time zone. */
  setNow(localDateTime: string): void {
    this.offsetMs = dayjs(localDateTime).valueOf() - Date.now();
  }

  advanceDays(dayCount: number): void {
    this.offsetMs = dayjs(this.getNow()).add(dayCount, 'day').valueOf() - Date.now();
  }
}
