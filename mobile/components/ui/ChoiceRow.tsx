import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** A button of its own at the end of the row. */
  action?: ReactNode;
}

export function ChoiceRow({
  title,
  hint,
  icon,
  selected,
  onPress,
  disabled,
  action,
}: Props): ReactNode {
  const ring = selected ? 'green' : 'inputOutline';
  return (
    <View style={[styles.row, selected && styles.selected, disabled && styles.disabled]}>
      <Touchable
        role="radio"
        aria-checked={selected}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.choice}
      >
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={disabled ? 'disabled' : ring}
        />
        <View style={styles.words}>
          <Text variant={hint || selected ? 'strong' : 'large'} color={disabled ? 'muted' : 'text'}>
            {title}
          </Text>
          {hint ? <Text color="muted">{hint}</Text> : null}
        </View>
        {icon && <Icon name={icon} size={24} color={disabled ? 'disabled' : 'brown'} />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.darkGold, backgroundColor: colors.amberTint },
  disabled: { backgroundColor: colors.inset },
  choice: {
    flex: 1,
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
