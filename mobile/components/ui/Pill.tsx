import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: Props): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <View style={styles.hug}>
      <Row
        gap="xs"
        style={[styles.pill, { backgroundColor: colors[fill], borderColor: colors[ink] }]}
      >
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="tag" color={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { maxWidth: '100%', alignItems: 'flex-start' },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
