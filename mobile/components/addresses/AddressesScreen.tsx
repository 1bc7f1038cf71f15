import type { Address } from '@halbeej/core/addresses/api';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkText } from '@/components/ui/LinkText';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { colors, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useAddressesQuery, useRemoveAddressMutation } from '@/store/endpoints/addresses';
import { AddressSheet } from './AddressSheet';
import { AddressText } from './AddressText';

export function AddressesScreen(): ReactNode {
  const { t } = useLocale();
  const query = useAddressesQuery();
  const [remove] = useRemoveAddressMutation();
  const [editor, setEditor] = useState<{ address?: Address }>();
  const [removing, setRemoving] = useState<Address>();

  return (
    <Screen
      title={t('addresses.title')}
      query={query}
      footer={
        <ActionBar>
          <Button
            icon="add"
            label={t('addresses.add')}
            needsNetwork
            onPress={() => setEditor({})}
          />
        </ActionBar>
      }
    >
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="home-outline"
            title={t('addresses.emptyTitle')}
            hint={t('addresses.emptyHint')}
          />
        }
      >
        {({ items }) =>
          items.map((address) => (
            <Card
              key={address.id}
              variant={address.isDefault ? 'gold' : 'outlined'}
              style={styles.card}
            >
              <AddressText address={address} />
              <Row spread wrap style={styles.actions}>
                <Row>
                  {address.isDefault && (
                    <Pill tone="green" icon="checkmark" label={t('addresses.default')} />
                  )}
                </Row>
                <Row gap="md">
                  <LinkText
                    label={t('common.edit')}
                    aria-label={t('addresses.editOf', { place: address.line })}
                    onPress={() => setEditor({ address })}
                  />
                  <LinkText
                    color="red"
                    label={t('common.remove')}
                    aria-label={t('addresses.removeOf', { place: address.line })}
                    onPress={() => setRemoving(address)}
                  />
                </Row>
              </Row>
            </Card>
          ))
        }
      </QueryState>
      {editor && <AddressSheet {...editor} onClose={() => setEditor(undefined)} />}
      {removing && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title={t('addresses.removeTitle')}
          message={t('addresses.removeHint')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove({ params: { id: removing.id } }).unwrap()}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: 0 },
  actions: { borderTopWidth: 1, borderColor: colors.divider },
});
