import type { Home, Recommendation } from '@halbeej/core/home/api';
import { cropLabels } from '@halbeej/core/values/farming';
import type { ReactNode } from 'react';
import { ProductRow } from '@/components/catalogue/ProductRow';
import { useHasEnded } from '@/hooks/useHasEnded';
import { useLocale } from '@/hooks/useLocale';
import { ShortcutStrip } from './Shortcut';

export function Recommended({ home: { recommended, knowsFarm } }: { home: Home }): ReactNode {
  const { t, local } = useLocale();
  const hasEnded = useHasEnded(recommended.map((product) => product.dealEndsAt));

  const reasonFor = ({ reason }: Recommendation): string =>
    reason.kind === 'crop'
      ? t('home.reason.crop', { crop: local(cropLabels[reason.crop]).toLowerCase() })
      : t(`home.reason.${reason.kind}`);

  return (
    <>
      <ProductRow
        title={t('home.recommended')}
        products={recommended.filter(
          ({ reason, dealEndsAt }) => reason.kind !== 'deal' || !hasEnded(dealEndsAt),
        )}
        noteFor={reasonFor}
      />
      {!knowsFarm && (
        <ShortcutStrip
          icon="leaf-outline"
          tone="green"
          title={t('home.farm')}
          hint={t('home.farmHint')}
          href="/farm"
        />
      )}
    </>
  );
}
