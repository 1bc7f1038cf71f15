import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '@/hooks/useOptions';
import { Chip, ChipRow } from '../Chip';
import { Field, type FieldProps } from './Field';
import { useFieldErrorText } from './fieldError';

interface Choices {
  options: Option[];
  /** `many` holds an array. `oneOrNone` goes back to null when the chosen chip is tapped again. */
  choose: 'one' | 'oneOrNone' | 'many';
}

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  choose,
}: FieldProps<Values, Output> & Choices): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error?.message);
  const chosen: unknown[] = choose === 'many' ? (field.value ?? []) : [field.value];

  const afterTapping = (value: unknown): unknown => {
    const wasChosen = chosen.includes(value);
    if (choose === 'many')
      return wasChosen ? chosen.filter((other) => other !== value) : [...chosen, value];
    return wasChosen && choose === 'oneOrNone' ? null : value;
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => field.onChange(afterTapping(option.value))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
