import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox. Left out, it is a button. */
  selected?: boolean;
  icon?: IconName;
  'aria-label'?: string;
}

export function Chip({ label, onPress, selected, icon, ...rest }: Props): ReactNode {
  const ink = selected ? 'green' : 'text';
  const mark = selected ? 'checkmark' : icon;
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {mark && <Icon name={mark} size={16} color={ink} />}
        <Text variant={selected ? 'label' : 'body'} color={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Chips wrap onto more lines or, with `scroll`, slide sideways between the page's gutters. */
export function ChipRow({
  scroll,
  children,
}: {
  scroll?: boolean;
  children: ReactNode;
}): ReactNode {
  if (!scroll) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: layout.compact,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.disabled,
    borderRadius: radius.chip,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.greenTint },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.sm, paddingHorizontal: layout.gutter },
});
