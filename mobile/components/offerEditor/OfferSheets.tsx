import type { OfferInput } from '@halbeej/core/offers/offerInput';
import type { ReactNode } from 'react';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { VersionedEditorSheet } from '@/components/ui/form/VersionedEditorSheet';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import {
  useCreateOfferMutation,
  useEditOfferMutation,
  useStaffOfferQuery,
} from '@/store/endpoints/staffOffers';
import { OfferFields } from './OfferFields';
import { newOfferValues, OfferForm, type OfferValues, offerValues } from './offerForm';

interface Props {
  id?: string;
  title: string;
  values: OfferValues;
  readLatest?: () => Promise<OfferValues>;
  onSave: (offer: OfferInput, version: number) => Promise<unknown>;
  onClose: () => void;
}

function OfferSheet({ id, values, onSave, ...sheet }: Props): ReactNode {
  const form = useZodForm(OfferForm, values);
  return (
    <VersionedEditorSheet
      {...sheet}
      form={form}
      refusedAt={{ coupon_taken: 'couponCode', unknown_picture: 'bannerImage' }}
      onSave={(offer) => onSave(offer, form.getValues('version'))}
    >
      <OfferFields control={form.control} offerId={id} />
    </VersionedEditorSheet>
  );
}

export function NewOfferSheet({ onClose }: Pick<Props, 'onClose'>): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const [create] = useCreateOfferMutation();
  return (
    <OfferSheet
      title={t('offerEditor.add')}
      values={newOfferValues(now)}
      onSave={(body) => create({ body }).unwrap()}
      onClose={onClose}
    />
  );
}

export function EditOfferSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useLocale();
  const params = { id };
  const query = useStaffOfferQuery({ params });
  const [edit] = useEditOfferMutation();
  const sheet = { title: t('offerEditor.edit'), onClose };
  return (
    <QuerySheet {...sheet} query={query}>
      {(stored) => (
        <OfferSheet
          {...sheet}
          id={id}
          values={offerValues(stored)}
          readLatest={() => query.refetch().unwrap().then(offerValues)}
          onSave={(offer, version) => edit({ params, body: { ...offer, version } }).unwrap()}
        />
      )}
    </QuerySheet>
  );
}
