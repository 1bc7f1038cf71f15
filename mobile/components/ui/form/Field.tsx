import { Children, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from '../Text';

/** What every field that is bound to a form takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" color="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Short fields or buttons, side by side in equal widths. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={styles.half}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
