import type { Product } from '@halbeej/core/catalogue/api';
import type { Toxicity } from '@halbeej/core/catalogue/productInput';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { DetailRows } from '@/components/ui/DetailRows';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { type Color, colors } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const inks: Record<Toxicity, Color> = { red: 'red', yellow: 'gold', blue: 'blue', green: 'leaf' };

/** The toxicity diamond that Indian law puts on the pack, in colour and in words. */
export function PesticideLabel({
  product: { toxicity, activeIngredient },
}: {
  product: Product;
}): ReactNode {
  const { t, local } = useLocale();
  if (!toxicity && !activeIngredient) return null;
  return (
    <Card variant="inset">
      {toxicity && (
        <Row gap="md">
          <Svg aria-hidden width={52} height={52} viewBox="0 0 52 52">
            <Path d="M1 26L26 1l25 25z" fill={colors.white} stroke={colors.text} />
            <Path d="M1 26l25 25 25-25z" fill={colors[inks[toxicity]]} stroke={colors.text} />
          </Svg>
          <View style={styles.words}>
            <Text variant="strong">{t(`catalogue.toxicity.${toxicity}`)}</Text>
            <Text variant="caption" color="muted">
              {t('catalogue.safety')}
            </Text>
          </View>
        </Row>
      )}
      {activeIngredient && (
        <DetailRows
          rows={[{ label: t('catalogue.activeIngredient'), value: local(activeIngredient) }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
