import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAttempt } from '@/components/ui/useAttempt';
import { useLocale } from '@/hooks/useLocale';
import { useReissueCodeMutation } from '@/store/endpoints/courier';

export function NewCodeButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useLocale();
  const attempt = useAttempt();
  const [reissue, { isLoading }] = useReissueCodeMutation();
  return (
    <Button
      variant="secondary"
      needsNetwork
      label={t('courier.code.reissue')}
      loading={isLoading}
      onPress={() =>
        attempt(reissue({ params: { id: orderId } }).unwrap(), () => t('courier.code.reissued'))
      }
    />
  );
}
