import { toAsciiDigits } from '@halbeej/core/values/digits';
import { formatRupees, parseRupees } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { FieldErrorKey } from '@/locales/fieldErrors';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';

interface Notation {
  /** Gives NaN for text that is not a number, which every schema refuses. */
  parse: (typed: string) => number;
  format: (value: number) => string;
  formatLimit: (limit: number) => string;
  unreadable: FieldErrorKey;
}

const plain: Notation = {
  parse: (typed) => {
    // A comma counts as grouping only before two or three digits that end in three: `2,4` is doubtful.
    const digits = toAsciiDigits(typed)
      .trim()
      .replace(/,(?=(\d\d,)*\d{3}\b)/g, '');
    return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
  },
  format: String,
  formatLimit: String,
  unreadable: 'bad_number',
};

const rupees: Notation = {
  parse: (typed) => parseRupees(typed) ?? NaN,
  format: (paise) => formatRupees(paise).replace(/[₹,]/g, ''),
  formatLimit: formatRupees,
  unreadable: 'bad_amount',
};

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & InputProps;

function NotationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  notation,
  ...input
}: Props<Values, Output> & { notation: Notation }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const message = fieldState.error?.message;
  const error = useFieldErrorText(
    message === 'bad_number' ? notation.unreadable : message,
    notation.formatLimit,
  );
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() ? notation.parse(text) : null);
  // What was typed stays as it is, until the form is given some other value.
  const formatted = Number.isFinite(value) ? notation.format(value) : '';
  const text = Object.is(read(typed), value) ? typed : formatted;

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        inputMode="decimal"
        maxLength={24}
        {...input}
        ref={ref}
        label={label}
        value={text}
        onChangeText={(next) => {
          setTyped(next);
          onChange(read(next));
        }}
        onBlur={onBlur}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

/** The form holds a number, or null while the field is blank. */
export function NumberField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return <NotationField {...props} notation={plain} />;
}

/** Typed in rupees. The form holds paise, or null while the field is blank. */
export function MoneyField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return <NotationField {...props} prefix="₹" notation={rupees} />;
}
