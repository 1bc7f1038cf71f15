import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { space } from '@/constants/theme';

interface Props {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

/** A headed part of a product's page. */
export function Section({ children, ...heading }: Props): ReactNode {
  return (
    <View role="region" aria-label={heading.title} style={styles.section}>
      <SectionHeader {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
