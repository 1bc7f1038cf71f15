import type { StaffProduct } from '@halbeej/core/catalogue/api';
import { packSizeIn } from '@halbeej/core/catalogue/packSize';
import { StockMovement, stockReasonLabels } from '@halbeej/core/catalogue/stockMovement';
import { groupDigits } from '@halbeej/core/values/money';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Card } from '@/components/ui/Card';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { NumberField } from '@/components/ui/form/NumberField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { VersionedEditorSheet } from '@/components/ui/form/VersionedEditorSheet';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { Text } from '@/components/ui/Text';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLocale } from '@/hooks/useLocale';
import { useMoveStockMutation, useStaffProductQuery } from '@/store/endpoints/staffProducts';
import { asProblem } from '@/store/problem';
import { OnHandPill } from './OnHandPill';

const { reason: Reason, change: Change, note: Note } = StockMovement.shape;
const MovementForm = z.object({
  reason: Reason,
  units: Change.min(0),
  removes: z.boolean(),
  note: Note,
});
type Movement = z.output<typeof MovementForm>;

function changeOf({ reason, units, removes }: Movement, onHand: number): number {
  if (reason === 'counted') return units - onHand;
  const isOutward =
    reason === 'other' ? removes : reason === 'damaged' || reason === 'sold_at_counter';
  return isOutward ? -units : units;
}

interface Props {
  title: string;
  product: StaffProduct;
  onClose: () => void;
}

function MovementSheet({ product, ...sheet }: Props): ReactNode {
  const { t, local, language } = useLocale();
  const [move] = useMoveStockMutation();
  const sendOnce = useIdempotencyKey(`stock:${product.id}`);
  // A count is of the shelf as it was when the sheet opened, whatever has been fetched since.
  const [countedFrom, setCountedFrom] = useState(product.onHand);
  const form = useZodForm(MovementForm, { reason: 'received', removes: false, note: '' });
  const { control } = form;
  const typed = useWatch({ control });
  const movement = MovementForm.safeParse(typed).data;
  const after = movement ? product.onHand + changeOf(movement, product.onHand) : -1;
  const isCount = typed.reason === 'counted';

  const save = (values: Movement): Promise<unknown> => {
    const { reason, note } = values;
    const body = {
      reason,
      note,
      change: changeOf(values, countedFrom),
      expectedOnHand: isCount ? countedFrom : undefined,
    };
    return sendOnce((headers) =>
      move({ params: { id: product.id }, headers, body }).unwrap(),
    ).catch((error) => {
      const { code, details } = asProblem(error);
      if (code === 'stock_moved') setCountedFrom((details as { onHand: number }).onHand);
      throw error;
    });
  };

  return (
    <VersionedEditorSheet
      {...sheet}
      form={form}
      onSave={save}
      refusedAt={{ stock_out_of_range: 'units', stock_moved: 'units' }}
    >
      <Card variant="inset">
        <Text variant="strong">
          {local(product.name)} {packSizeIn(product.packSize, language)}
        </Text>
        <OnHandPill units={product.onHand} />
        {product.onHand > product.stock && (
          <Text color="muted">
            {t('productEditor.stock.held', { units: product.onHand - product.stock })}
          </Text>
        )}
      </Card>
      <ChipsField
        control={control}
        name="reason"
        label={t('productEditor.stock.reason')}
        options={Reason.options.map((value) => ({ value, label: local(stockReasonLabels[value]) }))}
        choose="one"
      />
      {typed.reason === 'other' && (
        <SwitchField control={control} name="removes" label={t('productEditor.stock.removes')} />
      )}
      <NumberField
        control={control}
        name="units"
        inputMode="numeric"
        label={t(isCount ? 'productEditor.stock.counted' : 'productEditor.stock.units')}
        hint={after < 0 ? undefined : t('productEditor.stock.after', { units: groupDigits(after) })}
      />
      <TextField control={control} name="note" label={t('productEditor.stock.note')} />
    </VersionedEditorSheet>
  );
}

export function StockSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const query = useStaffProductQuery({ params: { id } }, { refetchOnMountOrArgChange: true });
  const sheet = { title: t('productEditor.stock.title'), onClose };
  return (
    <QuerySheet {...sheet} query={query}>
      {(product) => <MovementSheet {...sheet} product={product} />}
    </QuerySheet>
  );
}
