import { formatRupees } from '@halbeej/core/values/money';
import { asProblem } from '@/store/problem';
import { useLocale } from './useLocale';

/** Words for a failed call. Its details fill the placeholders, and those in paise read as rupees. */
export function useProblemText(): (error: unknown) => string {
  const { t } = useLocale();
  return (error) => {
    const { code, details } = asProblem(error);
    const replace = Object.fromEntries(
      Object.entries(details ?? {}).map(([name, value]) => [
        name,
        name.endsWith('Paise') ? formatRupees(Number(value)) : value,
      ]),
    );
    // A newer server may refuse with a code that this build has no words for.
    return t(`errors.${code}`, { replace, defaultValue: t('errors.server_error') });
  };
}
