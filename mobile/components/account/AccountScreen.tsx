import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { MenuGroup } from '@/components/navigation/MenuGroup';
import { PushSetting } from '@/components/notifications/PushSetting';
import { UnreadPill } from '@/components/notifications/Unread';
import type { IconName } from '@/components/ui/Icon';
import { ProfileRow } from '@/components/ui/ProfileRow';
import { Screen } from '@/components/ui/Screen';
import { languageNames } from '@/constants/languages';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';
import { useUser } from '@/hooks/useUser';
import type { account } from '@/locales/account';
import { AccountExits } from './AccountExits';
import { ProfileCard } from './ProfileCard';

export function AccountScreen(): ReactNode {
  const { t, language } = useLocale();
  const user = useUser();
  const shop = useShop();

  return (
    <Screen title={t('account.tabs.account')} body="flush">
      <ProfileCard user={user} />
      {user && user.role !== 'buyer' && (
        <MenuGroup title={t('account.groups.work')}>
          {user.role === 'staff' && (
            <PageRow name="staff" icon="storefront-outline" href="/staff" />
          )}
          <PageRow name="courier" icon="bicycle-outline" href="/courier" />
        </MenuGroup>
      )}
      {user && (
        <MenuGroup title={t('account.groups.activity')}>
          <PageRow name="orders" icon="receipt-outline" href="/orders" />
          <PageRow name="rentals" icon="tractor" href="/rentals" />
          {shop?.features.uic && <PageRow name="uic" icon="card-outline" href="/uic" />}
          <PageRow name="inbox" icon="mail-outline" href="/inbox">
            <UnreadPill />
          </PageRow>
        </MenuGroup>
      )}
      <MenuGroup title={t('account.groups.settings')}>
        {user && <PageRow name="farm" icon="leaf-outline" href="/farm" />}
        {user && <PageRow name="addresses" icon="location-outline" href="/addresses" />}
        <ProfileRow
          icon="globe-outline"
          title={t('account.language.title')}
          hint={languageNames[language]}
          onPress={() => router.navigate('/language')}
        />
        {user && <PushSetting user={user} />}
      </MenuGroup>
      <MenuGroup title={t('account.groups.support')}>
        <PageRow name="help" icon="help-circle-outline" href="/help" />
        {user && <PageRow name="tickets" icon="chatbubbles-outline" href="/tickets" />}
        <PageRow name="about" icon="information-circle-outline" href="/about" />
      </MenuGroup>
      {user && <AccountExits />}
    </Screen>
  );
}

interface PageRowProps {
  name: keyof typeof account.en.rows;
  icon: IconName;
  href: Href;
  children?: ReactNode;
}

function PageRow({ name, icon, href, children }: PageRowProps): ReactNode {
  const { t } = useLocale();
  return (
    <ProfileRow
      icon={icon}
      title={t(`account.rows.${name}.title`)}
      hint={t(`account.rows.${name}.hint`)}
      onPress={() => router.navigate(href)}
    >
      {children}
    </ProfileRow>
  );
}
