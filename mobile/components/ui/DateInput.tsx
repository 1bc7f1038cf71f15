import { istDate, localDate } from '@halbeej/core/values/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { Button } from './Button';
import type { DateInputProps } from './dateInputProps';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

/** The pickers work in the phone's own zone, so dates go in and come out as local days. */
export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateInputProps): ReactNode {
  const { t, language } = useLocale();
  const dates = useDates();
  const { clock } = useServices();
  const [draft, setDraft] = useState<Date>();
  const limits = {
    minimumDate: min ? parseISO(`${min}T00:00:00`) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59:59`) : undefined,
  };

  const open = (): void => {
    let first = value || istDate(clock.now());
    if (min && first < min) first = min;
    if (max && first > max) first = max;
    const noon = parseISO(`${first}T12:00:00`);
    if (Platform.OS !== 'android') return setDraft(noon);
    DateTimePickerAndroid.open({
      ...limits,
      value: noon,
      onChange: ({ type }, picked) => {
        if (type === 'set' && picked) onChange(localDate(picked));
      },
    });
  };
  const accept = (picked: Date): void => {
    onChange(localDate(picked));
    setDraft(undefined);
  };

  return (
    <>
      <PickerButton
        label={label}
        text={value ? dates.date(value) : undefined}
        placeholder={t('common.form.chooseDate')}
        icon="calendar-outline"
        invalid={invalid}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            {...limits}
            value={draft}
            onChange={(_, picked) => picked && setDraft(picked)}
            display="inline"
            locale={`${language}-IN`}
            themeVariant="light"
            accentColor={colors.green}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
