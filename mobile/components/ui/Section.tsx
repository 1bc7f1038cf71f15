import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { SectionHeader } from './SectionHeader';

interface Props {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

/** A headed part of a page. */
export function Section({ children, ...heading }: Props): ReactNode {
  return (
    <View role="region" aria-label={heading.title} style={styles.section}>
      <SectionHeader {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
