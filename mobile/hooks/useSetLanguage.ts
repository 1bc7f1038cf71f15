import type { Language } from '@halbeej/core/values/language';
import { languageChosen } from '@/store/language';
import { useAppDispatch } from './useStore';

/** The choice applies at once and is saved. The account follows as soon as there is a link. */
export function useSetLanguage(): (language: Language) => void {
  const dispatch = useAppDispatch();
  return (language) => void dispatch(languageChosen(language));
}
