import { type ReactNode, useState } from 'react';
import { unlessAlready } from '@/components/orders/unlessAlready';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { useAttempt } from '@/components/ui/useAttempt';
import { useLocale } from '@/hooks/useLocale';
import { useSetOutMutation } from '@/store/endpoints/courier';

function useSetOut(): [setOut: (id: string) => Promise<unknown>, isLoading: boolean] {
  const [send, { isLoading }] = useSetOutMutation();
  return [
    (id) => send({ params: { id } }).unwrap().catch(unlessAlready('out_for_delivery')),
    isLoading,
  ];
}

export function StartButton({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const attempt = useAttempt();
  const [setOut, isLoading] = useSetOut();
  return (
    <Button
      variant="secondary"
      needsNetwork
      label={t('courier.start')}
      loading={isLoading}
      onPress={() => attempt(setOut(id), () => t('courier.started'))}
    />
  );
}

/** Sends every buyer their code from the shop's door, while there is still a signal. */
export function StartAllBar({ ids }: { ids: string[] }): ReactNode {
  const { t } = useLocale();
  const [setOut] = useSetOut();
  const [isAsking, setIsAsking] = useState(false);
  const label = t('courier.startAll.button', { number: ids.length });
  return (
    <>
      <ActionBar>
        <Button needsNetwork label={label} onPress={() => setIsAsking(true)} />
      </ActionBar>
      {isAsking && (
        <ConfirmDialog
          icon="bicycle-outline"
          title={label}
          message={t('courier.startAll.hint')}
          confirmLabel={t('courier.startAll.confirm')}
          onConfirm={() => Promise.all(ids.map(setOut))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
