import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Color, colors, layout, radius, space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  primary: { ink: 'white', fill: 'green', edge: 'green' },
  secondary: { ink: 'green', fill: 'page', edge: 'green' },
  danger: { ink: 'red', fill: 'page', edge: 'red' },
  disabled: { ink: 'muted', fill: 'divider', edge: 'disabled' },
} satisfies Record<string, Record<'ink' | 'fill' | 'edge', Color>>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** Drawn as low as a stepper, for cards. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline, and says why. */
  needsNetwork?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading,
  disabled,
  needsNetwork,
  'aria-label': spokenLabel,
  style,
}: Props): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const lacksNetwork = needsNetwork && !isOnline;
  const { ink, fill, edge } = looks[disabled || lacksNetwork ? 'disabled' : variant];

  return (
    <View style={style}>
      <Touchable
        aria-label={spokenLabel ?? label}
        aria-busy={loading}
        disabled={disabled || lacksNetwork || loading}
        onPress={() => onPress()}
        style={styles.target}
      >
        <View
          style={[
            styles.face,
            compact && styles.compact,
            { backgroundColor: colors[fill], borderColor: colors[edge] },
          ]}
        >
          {loading ? (
            <Spinner color={ink} />
          ) : (
            icon && <Icon name={icon} color={ink} size={compact ? 16 : 20} />
          )}
          <Text
            variant={compact ? 'label' : 'strong'}
            color={ink}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      </Touchable>
      {lacksNetwork && (
        <Text variant="caption" color="orange" align="center">
          {t('common.offline.needsNetwork')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touch, justifyContent: 'center', borderRadius: radius.control },
  face: {
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  compact: { minHeight: layout.compact, paddingHorizontal: space.md, gap: space.xs },
  label: { flexShrink: 1 },
});
