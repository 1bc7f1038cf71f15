import { EventEmitter, once } from 'node:events';

interface HungCall {
  /** Settles once a call has its answer and is kept from returning it. */
  reached: Promise<unknown>;
  release(): void;
}

/** The ways in which a network misbehaves, for a stand-in to put around each of its calls. */
export class Faults<Call extends string> {
  /** Every call fails before doing anything. */
  isDown = false;
  private readonly beforeReply = new Map<Call, () => Promise<unknown>>();

  /** The next such call takes effect, but its caller gets an error. */
  loseNextReply(call: Call): void {
    this.beforeReply.set(call, () => Promise.reject(new Error(`The reply to ${call} was lost`)));
  }

  /** The next such call takes effect, but its answer, by then perhaps stale, waits for `release`. */
  hangNext(call: Call): HungCall {
    const events = new EventEmitter();
    const [reached, released] = [once(events, 'reached'), once(events, 'released')];
    this.beforeReply.set(call, () => {
      events.emit('reached');
      return released;
    });
    return { reached, release: () => events.emit('released') };
  }

  clear(): void {
    this.isDown = false;
    this.beforeReply.clear();
  }

  async around<Answer>(call: Call, work: () => Promise<Answer>): Promise<Answer> {
    if (this.isDown) throw new Error('The service is down');
    const fault = this.beforeReply.get(call);
    this.beforeReply.delete(call);
    const answer = await work();
    await fault?.();
    return answer;
  }
}
