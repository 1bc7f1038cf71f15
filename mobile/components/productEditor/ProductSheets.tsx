import type { StaffProduct } from '@halbeej/core/catalogue/api';
import type { NewProduct } from '@halbeej/core/catalogue/productInput';
import type { ReactNode } from 'react';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { VersionedEditorSheet } from '@/components/ui/form/VersionedEditorSheet';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { useLocale } from '@/hooks/useLocale';
import {
  useCreateProductMutation,
  useEditProductMutation,
  useStaffProductQuery,
} from '@/store/endpoints/staffProducts';
import { DetailFields } from './DetailFields';
import { anotherPackOf, ProductForm, type ProductValues, productValues } from './productForm';
import { SellingFields, type StartField } from './SellingFields';

interface Props {
  title: string;
  values: ProductValues;
  stored?: StaffProduct;
  startAt?: StartField;
  readLatest?: () => Promise<ProductValues>;
  onSave: (product: NewProduct, version: number) => Promise<unknown>;
  onClose: () => void;
}

type OfProduct = Pick<Props, 'onClose'> & { id: string };

function ProductSheet({ values, stored, startAt, onSave, ...sheet }: Props): ReactNode {
  const form = useZodForm(ProductForm, values);
  return (
    <VersionedEditorSheet
      {...sheet}
      form={form}
      refusedAt={{ sku_taken: 'sku', unknown_picture: 'images' }}
      onSave={(product) => onSave(product, form.getValues('version'))}
    >
      <SellingFields control={form.control} stored={stored} startAt={startAt} />
      <DetailFields control={form.control} />
    </VersionedEditorSheet>
  );
}

export function NewProductSheet({ onClose }: Pick<Props, 'onClose'>): ReactNode {
  const { t } = useLocale();
  const [create] = useCreateProductMutation();
  return (
    <ProductSheet
      title={t('productEditor.add')}
      values={productValues()}
      onSave={(body) => create({ body }).unwrap()}
      onClose={onClose}
    />
  );
}

export function EditProductSheet({
  id,
  startAt,
  onClose,
}: OfProduct & Pick<Props, 'startAt'>): ReactNode {
  const { t } = useLocale();
  const params = { id };
  const query = useStaffProductQuery({ params });
  const [edit] = useEditProductMutation();
  const sheet = { title: t('productEditor.edit'), onClose };
  return (
    <QuerySheet {...sheet} query={query}>
      {(stored) => (
        <ProductSheet
          {...sheet}
          stored={stored}
          startAt={startAt}
          values={productValues(stored)}
          readLatest={() => query.refetch().unwrap().then(productValues)}
          onSave={(product, version) => edit({ params, body: { ...product, version } }).unwrap()}
        />
      )}
    </QuerySheet>
  );
}

export function NewPackSheet({ id, onClose }: OfProduct): ReactNode {
  const { t } = useLocale();
  const params = { id };
  const query = useStaffProductQuery({ params });
  const [create] = useCreateProductMutation();
  const [edit] = useEditProductMutation();
  const sheet = { title: t('productEditor.addPack'), onClose };

  const save = async (body: NewProduct): Promise<void> => {
    const first = await query.refetch().unwrap();
    if (!first.familyKey)
      await edit({ params, body: { ...first, familyKey: body.familyKey } }).unwrap();
    await create({ body }).unwrap();
  };
  return (
    <QuerySheet {...sheet} query={query}>
      {(first) => (
        <ProductSheet {...sheet} startAt="packSize" values={anotherPackOf(first)} onSave={save} />
      )}
    </QuerySheet>
  );
}
