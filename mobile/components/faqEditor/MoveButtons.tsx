import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/useLocale';

interface Props<Item> {
  name: string;
  item: Item;
  among: Item[];
  disabled: boolean;
  onMove: (reordered: Item[]) => void;
}

export function MoveButtons<Item>({ name, item, among, disabled, onMove }: Props<Item>): ReactNode {
  const { t } = useLocale();
  const index = among.indexOf(item);
  const others = among.filter((other) => other !== item);
  const moveTo = (place: number): void =>
    onMove([...others.slice(0, place), item, ...others.slice(place)]);
  return (
    <>
      <IconButton
        icon="arrow-up"
        color="green"
        label={t('help.editor.moveUp', { name })}
        disabled={disabled || index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="green"
        label={t('help.editor.moveDown', { name })}
        disabled={disabled || index === others.length}
        onPress={() => moveTo(index + 1)}
      />
    </>
  );
}
