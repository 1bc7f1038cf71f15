import type { User } from '@halbeej/core/accounts/api';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { ProfileRow } from '@/components/ui/ProfileRow';
import { useToast } from '@/components/ui/Toast';
import { Switch } from '@/components/ui/Toggle';
import { layout, space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useProblemText } from '@/hooks/useProblemText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useEditMeMutation } from '@/store/endpoints/session';
import { newsAwaited } from '@/store/push';
import { useNotifier } from './usePush';

export function PushSetting({ user }: { user: User }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const problemText = useProblemText();
  const isOnline = useIsOnline();
  const isRefused = useAppSelector((state) => state.push.permission === 'denied');
  const [editMe, { isLoading, originalArgs }] = useEditMeMutation();
  if (!useNotifier()) return null;

  const isOn = isLoading ? Boolean(originalArgs?.body.notificationsOn) : user.notificationsOn;
  async function change(notificationsOn: boolean): Promise<void> {
    if (notificationsOn) dispatch(newsAwaited());
    const { error } = await editMe({ body: { notificationsOn } });
    if (error) toast(problemText(error));
  }

  const title = t('notifications.title');
  return (
    <>
      <ProfileRow icon="notifications-outline" title={title} hint={t('notifications.hint')}>
        <Switch label={title} value={isOn} disabled={!isOnline} onChange={change} />
      </ProfileRow>
      {isOn && isRefused && (
        <View style={styles.hint}>
          <Notice tone="amber" icon="notifications-off-outline" text={t('notifications.refused')}>
            {Platform.OS !== 'web' && (
              <LinkText
                chevron
                label={t('notifications.openSettings')}
                onPress={() => Linking.openSettings()}
              />
            )}
          </Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: layout.gutter, paddingBottom: space.sm },
});
