import { accountRoutes, type User } from '@halbeej/core/accounts/api';
import { formatPhone } from '@halbeej/core/values/digits';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, layout, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useEditMeMutation } from '@/store/endpoints/session';

export function ProfileCard({ user }: { user: User | null }): ReactNode {
  const { t } = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card variant="gold" style={styles.card}>
      <Row gap="md">
        <Avatar name={user?.name} size={scale(50)} />
        <View style={styles.words}>
          <Text variant="heading">{user ? user.name : t('account.guest.title')}</Text>
          <Text color="muted">{user ? formatPhone(user.phone) : t('account.guest.hint')}</Text>
        </View>
        {user && (
          <IconButton
            icon="create-outline"
            color="blue"
            label={t('account.editProfile')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      {!user && <Button label={t('auth.signIn')} onPress={() => router.navigate('/sign-in')} />}
      {user && isEditing && <ProfileSheet name={user.name} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function ProfileSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const [editMe] = useEditMeMutation();
  const form = useZodForm(accountRoutes.editMe.body, { name });
  return (
    <EditorSheet
      title={t('account.editProfile')}
      form={form}
      onSave={(body) => editMe({ body }).unwrap()}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('auth.name.label')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: layout.gutter,
    marginBottom: space.xs,
    padding: space.lg,
    gap: space.md,
    backgroundColor: colors.cream,
  },
  words: { flex: 1 },
});
