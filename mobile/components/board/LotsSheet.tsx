import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { LotNumbers, type StaffOrder } from '@halbeej/core/orders/board';
import type { ReactNode } from 'react';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useSaveLotsMutation } from '@/store/endpoints/board';

interface Props {
  order: StaffOrder;
  onClose: () => void;
}

export function LotsSheet({ order: { id, items }, onClose }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const [save] = useSaveLotsMutation();
  const form = useZodForm(LotNumbers, {
    lots: items.map(({ productId, lotNumber }) => ({ productId, lotNumber: lotNumber ?? '' })),
  });
  return (
    <EditorSheet
      title={t('board.lots.title')}
      form={form}
      onSave={(body) => save({ params: { id }, body }).unwrap()}
      onClose={onClose}
    >
      <Text color="muted">{t('board.lots.hint')}</Text>
      {items.map(({ productId, name, packSize }, index) => (
        <TextField
          key={productId}
          control={form.control}
          name={`lots.${index}.lotNumber`}
          label={[local(name), packSizeIn(packSize, language)].filter(Boolean).join(', ')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
    </EditorSheet>
  );
}
