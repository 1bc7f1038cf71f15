import type { ShopProfile } from '@halbeej/core/shop/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { LinkText } from '@/components/ui/LinkText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import type { about } from '@/locales/about';
import { useShopQuery } from '@/store/endpoints/shop';
import { Point } from './Point';
import { ShopPapers } from './ShopPapers';

interface Recipient {
  name: keyof typeof about.en.recipients;
  icon: IconName;
  /** Named only when the shop has this provider. */
  feature?: keyof ShopProfile['features'];
}

const recipients: Recipient[] = [
  { name: 'staff', icon: 'storefront-outline' },
  { name: 'courier', icon: 'bicycle-outline' },
  { name: 'supplier', icon: 'tractor' },
  { name: 'farmers', icon: 'people-outline' },
  { name: 'sms', icon: 'chatbox-outline' },
  { name: 'payments', icon: 'wallet-outline', feature: 'onlinePayment' },
  { name: 'uic', icon: 'card-outline', feature: 'uic' },
  { name: 'push', icon: 'notifications-outline', feature: 'push' },
  { name: 'tax', icon: 'document-text-outline' },
];

export function AboutScreen(): ReactNode {
  const { t } = useLocale();
  const query = useShopQuery();
  return (
    <Screen title={t('about.title')} query={query}>
      <QueryState query={query}>
        {(shop) => (
          <>
            <ShopPapers shop={shop} />
            <Section title={t('about.whoGetsWhat')}>
              <Notice tone="green" icon="shield-checkmark-outline" text={t('about.promise')} />
              {recipients
                .filter(({ feature }) => !feature || shop.features[feature])
                .map(({ name, icon }) => (
                  <Point
                    key={name}
                    icon={icon}
                    title={t(`about.recipients.${name}.who`)}
                    text={t(`about.recipients.${name}.what`)}
                  />
                ))}
            </Section>
            <LinkText
              chevron
              label={t('about.howToDelete')}
              onPress={() => router.navigate('/delete-account')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
