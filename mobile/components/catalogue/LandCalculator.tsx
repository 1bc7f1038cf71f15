import type { ProductCard } from '@halbeej/core/catalogue/card';
import { amountFor } from '@halbeej/core/catalogue/packMix';
import { formatQuantity } from '@halbeej/core/catalogue/packSize';
import type { Quantity } from '@halbeej/core/catalogue/productInput';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field, Pair } from '@/components/ui/form/Field';
import { NumberField } from '@/components/ui/form/NumberField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { PackMix } from './PackMix';
import type { LandForm } from './useLandForm';

interface Props {
  land: LandForm;
  dose: Quantity;
  packs: ProductCard[];
}

export function LandCalculator({ land: { control, acres }, dose, packs }: Props): ReactNode {
  const { t, language } = useLocale();
  const needed = acres ? amountFor(dose, acres) : null;

  return (
    <Card variant="gold">
      <Section title={t('catalogue.land.title')}>
        <Text color="muted" style={styles.dose}>
          {t('catalogue.land.dose', { amount: formatQuantity(dose, language) })}
        </Text>
        <Pair>
          <NumberField
            control={control}
            name="landAcres"
            label={t('catalogue.land.acres')}
            selectTextOnFocus
          />
          <Field label={t('catalogue.land.needed')}>
            <Text aria-live="polite" variant="amount" color="green" style={styles.needed}>
              {needed ? formatQuantity(needed, language) : '–'}
            </Text>
          </Field>
        </Pair>
        {needed && <PackMix needed={needed} packs={packs} />}
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  dose: { marginTop: -space.sm },
  needed: { paddingTop: space.xs },
});
