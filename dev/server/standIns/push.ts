import { notificationRoutes } from '@halbeej/core/notifications/api';
import type { PushMessage, PushSender } from '@halbeej/server/notifications/sender';
import type { FastifyInstance } from 'fastify';
import { Faults } from './faults';

const HELD_PER_PHONE = 20;

/** A push service that holds each phone's messages until the app's stand-in polls for them. */
export class PushStandIn implements PushSender {
  readonly faults = new Faults<'send'>();
  /** The tokens of phones from which the app was removed. */
  readonly uninstalled = new Set<string>();
  private readonly held = new Map<string, PushMessage[]>();

  mount(app: FastifyInstance): void {
    app.post<{ Body: { token: string } }>(
      '/dev/push',
      { schema: { hide: true, body: notificationRoutes.registerDevice.body } },
      async ({ body }) => ({ items: this.collect(body.token) }),
    );
  }

  send: PushSender['send'] = (message) =>
    this.faults.around('send', async () => {
      const { deviceToken, notificationId } = message;
      if (this.uninstalled.has(deviceToken)) return 'unknown_device';
      const waiting = this.held.get(deviceToken) ?? [];
      const others = waiting.filter((other) => other.notificationId !== notificationId);
      this.held.set(deviceToken, [...others, message].slice(-HELD_PER_PHONE));
      return 'sent';
    });

  /** Hands over what is waiting for a phone, oldest first. */
  collect(deviceToken: string): PushMessage[] {
    const waiting = this.held.get(deviceToken) ?? [];
    this.held.delete(deviceToken);
    return waiting;
  }
}
