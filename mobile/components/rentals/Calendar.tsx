import { CalendarDate } from '@halbeej/core/api/fields';
import { type DateRange, overlap } from '@halbeej/core/rentals/quote';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { CalendarDay, CalendarKey, type DayState } from './CalendarDay';
import { monthOf, plusMonths, weeksOf } from './months';

export interface CalendarProps {
  wanted: DateRange;
  taken: DateRange[];
  firstDay: string;
  onChange: (wanted: DateRange) => void;
}

/** The phone's own picker cannot mark days, so this shows which are booked. */
export function Calendar({ wanted, taken, firstDay, onChange }: CalendarProps): ReactNode {
  const { t } = useLocale();
  const { startDate, endDate } = wanted;
  const hasStart = CalendarDate.safeParse(startDate).success && startDate >= firstDay;
  // Turning the page holds only until another start is chosen.
  const [turned, setTurned] = useState<{ month: string; startDate: string }>();
  const month =
    turned?.startDate === startDate ? turned.month : monthOf(hasStart ? startDate : firstDay);
  const turn = (by: number): void => setTurned({ month: plusMonths(month, by), startDate });
  const [year, monthNumber] = month.split('-');

  const stateOf = (date: string): DayState => {
    const day = { startDate: date, endDate: date };
    if (date < firstDay) return 'past';
    if (taken.some((range) => overlap(range, day))) return 'taken';
    return hasStart && overlap(wanted, day) ? 'chosen' : 'free';
  };
  const pick = (date: string): void => {
    const isLastDay =
      hasStart && startDate === endDate && date > startDate && stateOf(startDate) !== 'taken';
    onChange({ startDate: isLastDay ? startDate : date, endDate: date });
  };

  return (
    <View style={styles.calendar}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t('rentals.calendar.earlier')}
          disabled={month <= monthOf(firstDay)}
          onPress={() => turn(-1)}
        />
        <View style={styles.cell}>
          <Text variant="strong" align="center" aria-live="polite">
            {t('common.time.months', { returnObjects: true })[Number(monthNumber) - 1]} {year}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {t('rentals.calendar.hint')}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('rentals.calendar.later')}
          onPress={() => turn(1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {t('rentals.calendar.weekdays', { returnObjects: true }).map((name) => (
          <Text key={name} variant="caption" color="muted" align="center" style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {monthOf(date) === month && (
                <CalendarDay date={date} state={stateOf(date)} onPress={() => pick(date)} />
              )}
            </View>
          ))}
        </View>
      ))}
      <CalendarKey />
    </View>
  );
}

const styles = StyleSheet.create({
  // Borrows from the gutters, so that seven thumb-sized days fit a small phone.
  calendar: { marginHorizontal: -space.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
