import { keysOf, type Vocabulary } from '@halbeej/core/values/vocabulary';
import { useLocale } from './useLocale';

export interface Option<Value = string | number> {
  value: Value;
  label: string;
}

/** A vocabulary as choices for chips or a select, in the current language. */
export function useOptions<Key extends string>(vocabulary: Vocabulary<Key>): Option<Key>[] {
  const { local } = useLocale();
  return keysOf(vocabulary).map((value) => ({ value, label: local(vocabulary[value]) }));
}
