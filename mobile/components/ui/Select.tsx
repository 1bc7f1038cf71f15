import { type ReactNode, useState } from 'react';
import { useLocale } from '@/hooks/useLocale';
import type { Option } from '@/hooks/useOptions';
import { ChoiceRow } from './ChoiceRow';
import { PickerButton } from './PickerButton';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MOST_WITHOUT_SEARCH = 12;

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  invalid?: boolean;
}

export function Select<Value>({
  label,
  options,
  value,
  onChange,
  invalid,
}: Props<Value>): ReactNode {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  // Keys are English, so a Roman keyboard finds a Hindi label too.
  const matches = options.filter((option) =>
    `${option.label} ${option.value}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const close = (): void => {
    setIsOpen(false);
    setSearch('');
  };

  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common.form.choose')}
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={close}>
          {options.length > MOST_WITHOUT_SEARCH && (
            <SearchField label={t('common.search')} value={search} onChange={setSearch} />
          )}
          {matches.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              title={option.label}
              selected={option.value === value}
              onPress={() => {
                onChange(option.value);
                close();
              }}
            />
          ))}
          {matches.length === 0 && (
            <Text color="muted" align="center">
              {t('common.noMatch')}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
