import { FarmProfile } from '@halbeej/core/accounts/api';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import { amountFor } from '@halbeej/core/catalogue/packMix';
import { formatQuantity } from '@halbeej/core/catalogue/packSize';
import type { Quantity } from '@halbeej/core/catalogue/productInput';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field, Pair } from '@/components/ui/form/Field';
import { describeIssue } from '@/components/ui/form/fieldError';
import { NumberField } from '@/components/ui/form/NumberField';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';
import { useFarmQuery } from '@/store/endpoints/farm';
import { PackMix } from './PackMix';
import { Section } from './Section';

const Land = FarmProfile.pick({ landAcres: true });

interface Props {
  dose: Quantity;
  packs: ProductCard[];
}

export function LandCalculator({ dose, packs }: Props): ReactNode {
  const { t, language } = useLocale();
  const isGuest = !useUser();
  const farm = useFarmQuery(undefined, { skip: isGuest }).currentData;
  const { control } = useForm({
    resolver: zodResolver(Land, { error: describeIssue }),
    mode: 'onChange',
    // The profile's area may arrive late, and must not replace one that was typed meanwhile.
    values: { landAcres: farm?.landAcres ?? 1 },
    resetOptions: { keepDirtyValues: true },
  });
  const acres = Land.safeParse(useWatch({ control })).data?.landAcres;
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
