import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { LinkText } from './LinkText';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  onSeeAll?: () => void;
  /** Anything else for the right side, such as a countdown or another link. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, onSeeAll, children, style }: Props): ReactNode {
  const { t } = useLocale();
  const seeAll = t('common.seeAll');
  return (
    <Row style={style}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
      {onSeeAll && (
        <LinkText chevron label={seeAll} aria-label={`${seeAll}: ${title}`} onPress={onSeeAll} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
