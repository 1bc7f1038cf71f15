import { use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, layout, radius, space } from '@/constants/theme';
import { InSheetContext } from './Sheet';

/** The outlined box that text, select and date inputs share. */
export function useInputFrame({
  invalid,
  focused,
}: {
  invalid?: boolean;
  focused?: boolean;
}): StyleProp<ViewStyle> {
  const resting = use(InSheetContext) ? colors.darkGold : colors.inputOutline;
  const valid = focused ? colors.green : resting;
  const borderColor = invalid ? colors.red : valid;
  return [styles.frame, { borderColor }, focused && { boxShadow: `0 0 0 1px ${borderColor}` }];
}

const styles = StyleSheet.create({
  frame: {
    minHeight: layout.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
