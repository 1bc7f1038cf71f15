import type { ReactNode } from 'react';
import { DateInput } from '@/components/ui/DateInput';
import { Field, Pair } from '@/components/ui/form/Field';
import { useLocale } from '@/hooks/useLocale';
import { Calendar, type CalendarProps } from './Calendar';

export function DateChooser(props: CalendarProps): ReactNode {
  const { t } = useLocale();
  const { wanted, firstDay, onChange } = props;
  return (
    <>
      <Pair>
        <Field label={t('rentals.startDate')}>
          <DateInput
            label={t('rentals.startDate')}
            value={wanted.startDate}
            min={firstDay}
            onChange={(startDate) =>
              onChange({
                startDate,
                endDate: wanted.endDate < startDate ? startDate : wanted.endDate,
              })
            }
          />
        </Field>
        <Field label={t('rentals.endDate')}>
          <DateInput
            label={t('rentals.endDate')}
            value={wanted.endDate}
            min={wanted.startDate || firstDay}
            onChange={(endDate) => onChange({ ...wanted, endDate })}
          />
        </Field>
      </Pair>
      <Calendar {...props} />
    </>
  );
}
