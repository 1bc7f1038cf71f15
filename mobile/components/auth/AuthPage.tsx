import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageChip } from '@/components/account/LanguageChip';
import { BackButton } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, layout, radius, scale, space } from '@/constants/theme';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  title: string;
  hint: string;
  back?: boolean;
  children: ReactNode;
}

/** The logo above a gold-topped panel. The logo gives its room to the keyboard. */
export function AuthPage({ title, hint, back = true, children }: Props): ReactNode {
  const { t } = useLocale();
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <Screen
      body="flush"
      header={
        <Row spread style={styles.header}>
          <View>{back && <BackButton />}</View>
          <LanguageChip />
        </Row>
      }
    >
      {!isKeyboardOpen && (
        <View style={styles.brand}>
          <Image
            source={require('@/assets/images/logo.png')}
            accessibilityLabel=""
            style={styles.logo}
          />
          <Text variant="amount" color="green">
            {t('common.appName')}
          </Text>
          <Text color="muted" align="center">
            {t('auth.tagline')}
          </Text>
        </View>
      )}
      <View style={styles.panel}>
        <View>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            {hint}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xs, paddingRight: layout.gutter },
  brand: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.gutter,
    paddingBottom: space.xxl,
  },
  logo: { width: scale(116), height: scale(116), marginBottom: space.xs },
  panel: {
    flexGrow: 3,
    gap: space.lg,
    padding: space.xxl,
    borderWidth: 1,
    borderTopWidth: 3,
    borderBottomWidth: 0,
    borderColor: colors.gold,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
