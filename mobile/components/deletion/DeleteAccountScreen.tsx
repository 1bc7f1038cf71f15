import type { User } from '@halbeej/core/accounts/api';
import { formatPhone } from '@halbeej/core/values/digits';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageChip } from '@/components/account/LanguageChip';
import { Point } from '@/components/help/Point';
import { SupportCard } from '@/components/help/SupportCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { layout } from '@/constants/theme';
import { useFreshOnFocus } from '@/hooks/useFreshOnFocus';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { useDeleteMeMutation, useDeletionPreviewQuery } from '@/store/endpoints/deletion';
import { signedOut } from '@/store/session';
import { Consequences } from './Consequences';

/** In a browser this is also the deletion page that app stores link to, so a guest may land here. */
export function DeleteAccountScreen(): ReactNode {
  const user = useUser();
  return user ? <ForOwner user={user} /> : <ForGuest />;
}

function Terms(): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Point icon="trash-outline" title={t('deletion.goes.title')} text={t('deletion.goes.text')} />
      <Point
        icon="document-text-outline"
        title={t('deletion.stays.title')}
        text={t('deletion.stays.text')}
      />
    </>
  );
}

function ForGuest(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen
      title={t('account.deleteAccount')}
      footer={
        <ActionBar>
          <Button label={t('deletion.guest.signIn')} onPress={() => router.navigate('/sign-in')} />
        </ActionBar>
      }
    >
      <View>
        <SectionHeader title={t('deletion.guest.title')}>
          <LanguageChip />
        </SectionHeader>
        <Text>{t('deletion.guest.steps')}</Text>
      </View>
      <Terms />
      <Point
        icon="cube-outline"
        title={t('deletion.underWay.title')}
        text={t('deletion.underWay.text')}
      />
      <SupportCard />
    </Screen>
  );
}

function ForOwner({ user }: { user: User }): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const query = useFreshOnFocus(useDeletionPreviewQuery());
  const [deleteMe] = useDeleteMeMutation();
  const [isAsking, setIsAsking] = useState(false);
  const phone = formatPhone(user.phone);

  const deleteAccount = async (): Promise<void> => {
    await deleteMe().unwrap();
    dispatch(signedOut());
    toast(t('deletion.done'));
  };

  return (
    <Screen
      title={t('account.deleteAccount')}
      query={query}
      footer={
        <ActionBar>
          <Button
            needsNetwork
            variant="danger"
            icon="trash-outline"
            label={t('deletion.button')}
            disabled={query.currentData?.blockers.length !== 0}
            onPress={() => setIsAsking(true)}
          />
        </ActionBar>
      }
    >
      <Card variant="inset">
        <Row gap="md">
          <Avatar name={user.name} size={layout.touch} />
          <View style={styles.words}>
            <Text variant="strong">{user.name}</Text>
            <Text color="muted">{phone}</Text>
          </View>
        </Row>
      </Card>
      <QueryState query={query} skeleton={<SkeletonList rows={1} />}>
        {(preview) => <Consequences preview={preview} />}
      </QueryState>
      <Terms />
      {isAsking && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title={t('deletion.confirm.title')}
          message={t('deletion.confirm.message', { phone })}
          confirmLabel={t('deletion.confirm.yes')}
          cancelLabel={t('deletion.confirm.keep')}
          onConfirm={deleteAccount}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
