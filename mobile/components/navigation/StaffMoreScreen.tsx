import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LanguageChip } from '@/components/account/LanguageChip';
import type { IconName } from '@/components/ui/Icon';
import { ProfileRow } from '@/components/ui/ProfileRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { layout, space } from '@/constants/theme';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useLocale } from '@/hooks/useLocale';
import { useShop } from '@/hooks/useShop';
import type { staff } from '@/locales/staff';
import { MenuGroup } from './MenuGroup';

const MIN_ROW_WIDTH = 320;

interface Page {
  name: keyof typeof staff.en.pages;
  icon: IconName;
  href: Href;
}

const groups: { name: keyof typeof staff.en.groups; pages: Page[] }[] = [
  {
    name: 'orders',
    pages: [
      { name: 'phoneOrder', icon: 'call-outline', href: '/staff/phone-order' },
      { name: 'refunds', icon: 'arrow-undo-outline', href: '/staff/refunds' },
      { name: 'recharges', icon: 'card-outline', href: '/staff/recharges' },
      { name: 'invoices', icon: 'document-text-outline', href: '/staff/invoices' },
    ],
  },
  {
    name: 'catalogue',
    pages: [
      { name: 'offers', icon: 'pricetag-outline', href: '/staff/offers' },
      { name: 'import', icon: 'cloud-upload-outline', href: '/staff/import' },
      { name: 'export', icon: 'download-outline', href: '/staff/export' },
    ],
  },
  {
    name: 'rentals',
    pages: [
      { name: 'rentals', icon: 'calendar-outline', href: '/staff/rentals' },
      { name: 'listings', icon: 'tractor', href: '/staff/listings' },
      { name: 'suppliers', icon: 'shield-checkmark-outline', href: '/staff/suppliers' },
    ],
  },
  {
    name: 'support',
    pages: [
      { name: 'tickets', icon: 'chatbubbles-outline', href: '/staff/tickets' },
      { name: 'faq', icon: 'help-circle-outline', href: '/staff/faq' },
    ],
  },
  {
    name: 'shop',
    pages: [
      { name: 'settings', icon: 'settings-outline', href: '/staff/settings' },
      { name: 'zones', icon: 'map-outline', href: '/staff/zones' },
      { name: 'team', icon: 'people-outline', href: '/staff/team' },
      { name: 'history', icon: 'time-outline', href: '/staff/history' },
    ],
  },
];

export function StaffMoreScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen wide title={t('staff.tabs.more')} body="flush">
      <Row spread wrap style={styles.top}>
        <Button
          compact
          variant="secondary"
          icon="storefront-outline"
          label={t('staff.backToShop')}
          onPress={() => router.dismissTo('/')}
        />
        <LanguageChip />
      </Row>
      {groups.map(({ name, pages }) => (
        <MenuGroup key={name} title={t(`staff.groups.${name}`)}>
          <PageGrid pages={pages} />
        </MenuGroup>
      ))}
    </Screen>
  );
}

function PageGrid({ pages }: { pages: Page[] }): ReactNode {
  const { t } = useLocale();
  const columns = Math.max(1, Math.floor(useContentWidth() / MIN_ROW_WIDTH));
  const offersUic = useShop()?.features.uic;
  const offered = pages.filter(({ name }) => name !== 'recharges' || offersUic);
  return (
    <View style={styles.grid}>
      {offered.map(({ name, icon, href }) => (
        <View key={name} style={{ width: `${100 / columns}%` }}>
          <ProfileRow
            icon={icon}
            title={t(`staff.pages.${name}`)}
            onPress={() => router.navigate(href)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: layout.gutter, paddingTop: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
