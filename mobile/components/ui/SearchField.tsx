import type { ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({ onChange, onSubmit, maxLength = 80, ...rest }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Input
      {...rest}
      role="searchbox"
      placeholder={rest.label}
      maxLength={maxLength}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit?.()}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      prefix={<Icon name="search" color="muted" />}
      suffix={
        rest.value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
