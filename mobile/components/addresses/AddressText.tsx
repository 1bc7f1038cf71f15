import type { AddressSnapshot } from '@halbeej/core/addresses/api';
import { formatPhone } from '@halbeej/core/values/digits';
import type { Language } from '@halbeej/core/values/language';
import { stateLabels } from '@halbeej/core/values/states';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

export function placeOf(
  { line, landmark, district, state, pin }: AddressSnapshot,
  language: Language,
): string {
  return [line, landmark, district, `${stateLabels[state][language]} ${pin}`]
    .filter(Boolean)
    .join(', ');
}

/** The parts that a deleted account left blank are skipped. */
export function AddressText({ address }: { address: AddressSnapshot }): ReactNode {
  const { language } = useLocale();
  return (
    <View>
      {address.name ? <Text variant="strong">{address.name}</Text> : null}
      <Text>{placeOf(address, language)}</Text>
      {address.phone ? <Text color="muted">{formatPhone(address.phone)}</Text> : null}
    </View>
  );
}
