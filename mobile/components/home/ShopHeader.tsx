import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageChip } from '@/components/account/LanguageChip';
import { SearchLink } from '@/components/catalogue/SearchLink';
import { InboxBell } from '@/components/notifications/Unread';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { layout, space } from '@/constants/theme';
import { useHome } from '@/hooks/useHome';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';

export function ShopHeader(): ReactNode {
  const { t } = useLocale();
  const user = useUser();
  const home = useHome().currentData;
  return (
    <View style={styles.header}>
      <Row>
        <Image
          source={require('@/assets/images/logo.png')}
          accessibilityLabel=""
          style={styles.logo}
        />
        <View style={styles.name}>
          <Text role="heading" variant="title" color="green">
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.place}>
            {home?.district || t('home.tagline')}
          </Text>
        </View>
        <LanguageChip />
        {user && (
          <View style={styles.bell}>
            <InboxBell isPageReadable={home !== undefined} />
          </View>
        )}
        <Touchable
          aria-label={t('home.myProfile')}
          onPress={() => router.navigate('/account')}
          style={styles.avatar}
        >
          <Avatar name={user?.name} size={32} />
        </Touchable>
      </Row>
      <SearchLink />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: layout.gutter, paddingVertical: space.sm },
  logo: { width: 38, height: 38 },
  name: { flex: 1 },
  place: { marginTop: -6 },
  bell: { marginLeft: -space.sm },
  avatar: {
    width: layout.touch,
    height: layout.touch,
    marginHorizontal: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
