import { formatHelpline } from '@halbeej/core/shop/helpline';
import { openURL } from 'expo-linking';
import { useToast } from '@/components/ui/Toast';
import { useLocale } from '@/hooks/useLocale';

/** Opens the dialler. A device that has none, such as a tablet, shows the number instead. */
export function useCall(): (phone: string) => void {
  const { t } = useLocale();
  const toast = useToast();
  return (phone) => {
    openURL(`tel:${phone}`).catch(() =>
      toast(t('common.call.noDialler', { phone: formatHelpline(phone) })),
    );
  };
}
