import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Color } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  color?: Color;
}

export function IconLine({ icon, text, color = 'muted' }: Props): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
