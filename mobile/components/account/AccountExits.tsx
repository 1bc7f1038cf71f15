import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { LinkText } from '@/components/ui/LinkText';
import { layout, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSignOut } from '@/hooks/useSignOut';

export function AccountExits(): ReactNode {
  const { t } = useLocale();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <View style={styles.exits}>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      <LinkText
        color="red"
        label={t('account.deleteAccount')}
        onPress={() => router.navigate('/delete-account')}
      />
      {isAsking && (
        <ConfirmDialog
          icon="log-out-outline"
          title={t('account.signOut.title')}
          message={t('account.signOut.hint')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={signOut}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ exits: { gap: space.sm, padding: layout.gutter } });
