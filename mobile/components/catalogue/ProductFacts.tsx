import type { Product } from '@halbeej/core/catalogue/api';
import { countryName } from '@halbeej/core/catalogue/countries';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { cropLabels, soilLabels } from '@halbeej/core/values/farming';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DetailRows } from '@/components/ui/DetailRows';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

export function ProductFacts({ product }: { product: Product }): ReactNode {
  const { t, local, language } = useLocale();
  const description = local(product.description);
  const crops = product.suitableCrops.map((crop) => local(cropLabels[crop]));
  const soils = product.suitableSoils.map((soil) => local(soilLabels[soil]));
  const rows = [
    { label: t('catalogue.brand'), value: product.brand },
    { label: t('catalogue.packSize'), value: packSizeIn(product.packSize, language) },
    ...product.specs.map(({ key, value }) => ({ label: local(key), value: local(value) })),
    { label: t('catalogue.crops'), value: crops.join(', ') },
    { label: t('catalogue.soils'), value: soils.join(', ') },
    { label: t('catalogue.origin'), value: local(countryName(product.originCountry)) },
    { label: t('catalogue.maker'), value: product.maker },
  ];

  return (
    <>
      {description !== '' && (
        <Section title={t('catalogue.description')}>
          <Text>{description}</Text>
        </Section>
      )}
      <Section title={t('catalogue.specifications')}>
        <Card variant="inset">
          <DetailRows rows={rows} />
        </Card>
      </Section>
    </>
  );
}
