import type { StaffProductRow } from '@halbeej/core/catalogue/api';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Price } from '@/components/catalogue/Price';
import { LinkText } from '@/components/ui/LinkText';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { WideCard } from '@/components/ui/WideCard';
import { useLocale } from '@/hooks/useLocale';
import { OnHandPill } from './OnHandPill';

interface Props {
  product: StaffProductRow;
  onEdit: () => void;
  onMoveStock: () => void;
  onAddPack: () => void;
}

export function StaffProductCard({ product, onEdit, onMoveStock, onAddPack }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const name = local(product.name);
  const actions = [
    {
      label: t('productEditor.history'),
      onPress: () => router.push(`/staff/history?productId=${product.id}`),
    },
    { label: t('productEditor.addPack'), onPress: onAddPack },
    { label: t('productEditor.stock.title'), onPress: onMoveStock },
  ];
  return (
    <WideCard
      picture={product.image}
      title={name}
      onPress={onEdit}
      actions={actions.map((action) => (
        <LinkText key={action.label} {...action} aria-label={`${action.label}: ${name}`} />
      ))}
    >
      <Text variant="caption" color="muted" numberOfLines={2}>
        {[product.brand, packSizeIn(product.packSize, language), product.sku]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Price product={product} />
      <Row wrap gap="xs">
        <OnHandPill units={product.onHand} />
        {!product.active && <Pill tone="grey" label={t('productEditor.flags.inactive')} />}
        {!product.name.hi && <Pill tone="grey" label={t('productEditor.flags.missing_hindi')} />}
        {(product.gstRatePct === null || !product.hsn) && (
          <Pill tone="grey" label={t('productEditor.flags.no_gst')} />
        )}
      </Row>
    </WideCard>
  );
}
