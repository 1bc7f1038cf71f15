import type { Category } from '@halbeej/core/catalogue/categories';
import { type ReactNode, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ProblemNotice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';
import { useBrandsQuery } from '@/store/endpoints/search';
import { selectSavedCards } from '@/store/savedCards';

const MOST_SHOWN = 20;

interface Props {
  chosen: string | null;
  category?: Category;
  suggested: string[];
  onChange: (brand: string | null) => void;
}

export function BrandChoices({ chosen, category, suggested, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const [typed, setTyped] = useState('');
  const startsWith = useDebounced(typed.trim().toLowerCase());
  const { currentData, isFetching, error } = useBrandsQuery({
    query: { category, startsWith, limit: MOST_SHOWN + 1 },
  });
  const saved = useAppSelector((state) => (isOnline ? null : selectSavedCards(state))) ?? [];

  const sold =
    currentData?.items ??
    saved.filter((card) => !category || card.category === category).map(({ brand }) => brand);
  const matching = [...new Set([...suggested, ...sold])].filter((brand) =>
    brand.toLowerCase().startsWith(startsWith),
  );
  const first = matching.slice(0, MOST_SHOWN);
  const shown = chosen && !first.includes(chosen) ? [chosen, ...first] : first;

  return (
    <>
      <SearchField label={t('search.filters.findBrand')} value={typed} onChange={setTyped} />
      <ChipRow>
        {shown.map((brand) => (
          <Chip
            key={brand}
            label={brand}
            selected={brand === chosen}
            onPress={() => onChange(brand === chosen ? null : brand)}
          />
        ))}
      </ChipRow>
      {isFetching && <Spinner />}
      {isOnline && <ProblemNotice error={error} />}
      {!isFetching && matching.length === 0 && <Text color="muted">{t('common.noMatch')}</Text>}
      {matching.length > MOST_SHOWN && <Text color="muted">{t('search.filters.moreBrands')}</Text>}
    </>
  );
}
