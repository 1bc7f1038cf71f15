import type { Bilingual, Language } from '@halbeej/core/values/language';

type Spec = Record<'key' | 'value', Bilingual>;

/** A line of `name: value` for each. The Hindi lines are in the order of the English ones. */
export function writeSpecs(specs: Spec[], language: Language): string {
  const lines = specs.map(({ key, value }) =>
    `${key[language] ?? ''}: ${value[language] ?? ''}`.trim(),
  );
  return lines.every((line) => line === ':') ? '' : lines.join('\n');
}

function pairsIn(text: string): [key: string, value: string][] {
  return (text.match(/\S.*/g) ?? []).map((line) => {
    // A name such as `N:P:K` has colons of its own, with no space after them.
    const colon = line.includes(': ') ? ': ' : ':';
    const [key = '', ...rest] = line.split(colon);
    return [key.trim(), rest.join(colon).trim()];
  });
}

/** Hindi stays beside the English that has not changed. */
export function withEnglishSpecs(specs: Spec[], text: string): Spec[] {
  return pairsIn(text).map(([key, value]) => {
    const old = specs.find((spec) => spec.key.en === key);
    return {
      key: old?.key ?? { en: key },
      value: old?.value.en === value ? old.value : { en: value },
    };
  });
}

export function withHindiSpecs(specs: Spec[], text: string): Spec[] | null {
  const pairs = pairsIn(text);
  if (pairs.length !== specs.length) return null;
  return specs.map(({ key, value }, place) => ({
    key: { ...key, hi: pairs[place]?.[0] },
    value: { ...value, hi: pairs[place]?.[1] },
  }));
}
