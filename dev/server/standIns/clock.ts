/** Real time, until a test stops it at a moment or moves it on. */
export class ClockStandIn {
  private stoppedAt: number | undefined;
  private aheadMs = 0;

  now(): Date {
    return new Date((this.stoppedAt ?? Date.now()) + this.aheadMs);
  }

  stopAt(moment: string | Date): void {
    this.stoppedAt = +new Date(moment);
    this.aheadMs = 0;
  }

  advance(ms: number): void {
    this.aheadMs += ms;
  }

  reset(): void {
    this.stoppedAt = undefined;
    this.aheadMs = 0;
  }
}
