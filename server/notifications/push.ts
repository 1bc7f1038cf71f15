import { inLanguage } from '@halbeej/core/values/language';
import { HOUR } from '@halbeej/core/values/time';
import { and, eq, gt, not } from 'drizzle-orm';
import { sessionLifetime } from '../accounts/sessions';
import { sessions, users } from '../accounts/tables';
import type { Shop } from '../shop';
import { forgetDevice } from './devices';
import { devices, notifications } from './tables';

export const SEND_PUSH = 'send_push';

// "Out for delivery" would mislead the next morning. The inbox still has it.
const STALE_AFTER = 6 * HOUR;

/** Pushes a notification to each phone on which its buyer is signed in now. */
export async function sendPush({ db, now, services: { push } }: Shop, id: string): Promise<void> {
  const isNews = and(
    not(notifications.isRead),
    gt(notifications.createdAt, new Date(+now() - STALE_AFTER)),
  );
  const phones = await db
    .select({
      notice: notifications,
      language: users.language,
      role: users.role,
      deviceToken: devices.token,
      signedInAt: sessions.createdAt,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(devices, eq(devices.userId, users.id))
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(and(eq(notifications.id, id), users.notificationsOn, isNews));

  const sends = phones
    .filter(({ role, signedInAt }) => +now() - +signedInAt <= sessionLifetime[role])
    .map(async ({ notice, language, deviceToken }) => {
      const outcome = await push?.send({
        deviceToken,
        notificationId: id,
        title: inLanguage(notice.title, language),
        body: inLanguage(notice.body, language),
        about: { kind: notice.aboutKind, id: notice.aboutId },
      });
      if (outcome === 'unknown_device') await forgetDevice(db, deviceToken);
    });
  const failure = (await Promise.allSettled(sends)).find((send) => send.status === 'rejected');
  if (failure) throw failure.reason;
}
