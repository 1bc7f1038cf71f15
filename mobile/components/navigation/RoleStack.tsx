import type { Role } from '@halbeej/core/accounts/api';
import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';

/** A stack of pages that only these roles see. The server checks the role on every call too. */
export function RoleStack({ roles }: { roles: Role[] }): ReactNode {
  const user = useUser();
  const isAllowed = user !== null && roles.includes(user.role);
  // The stack stays mounted, so a link opens its page after signing in.
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (isAllowed ? children : <Barred />)}
    />
  );
}

function Barred(): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  return (
    <Screen title={t('account.rows.staff.title')}>
      {user ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('staff.guard.title')}
          hint={t('staff.guard.hint')}
          action={{ label: t('staff.backToShop'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <SignInPrompt icon="storefront-outline" hint={t('staff.guard.signInHint')} />
      )}
    </Screen>
  );
}
