import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, radius, space, tones } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';

const looks = {
  past: { ink: 'disabled', fill: 'clear' },
  free: { ink: 'text', fill: 'placeholder' },
  taken: tones.red,
  chosen: { ink: 'white', fill: 'green' },
} as const;
export type DayState = keyof typeof looks;

interface Props {
  date: string;
  state: DayState;
  onPress: () => void;
}

export function CalendarDay({ date, state, onPress }: Props): ReactNode {
  const { t } = useLocale();
  const dates = useDates();
  const { ink, fill } = looks[state];
  return (
    <Touchable
      aria-label={`${dates.dayMonth(date)}: ${t(`rentals.calendar.${state}`)}`}
      disabled={state === 'past'}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, { backgroundColor: colors[fill] }]}>
        <Text variant="label" color={ink} style={state === 'taken' && styles.struck}>
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

export function CalendarKey(): ReactNode {
  const { t } = useLocale();
  return (
    <Row wrap gap="lg" style={styles.key}>
      {(['free', 'taken', 'chosen'] as const).map((state) => (
        <Row key={state} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[looks[state].fill] }]} />
          <Text variant="caption" color={state === 'taken' ? 'red' : 'muted'}>
            {t(`rentals.calendar.${state}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touch, padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  struck: { textDecorationLine: 'line-through' },
  key: { justifyContent: 'center', paddingTop: space.sm },
  swatch: {
    width: space.lg,
    height: space.lg,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
