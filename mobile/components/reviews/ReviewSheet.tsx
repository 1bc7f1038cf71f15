import type { ProductCard } from '@halbeej/core/catalogue/card';
import { MAX_REVIEW_LENGTH, type Review, ReviewInput } from '@halbeej/core/reviews/api';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { EditorSheet } from '@/components/ui/form/EditorSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { LinkText } from '@/components/ui/LinkText';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { radius, scale, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import {
  useEditReviewMutation,
  useRemoveReviewMutation,
  useWriteReviewMutation,
} from '@/store/endpoints/reviews';
import { StarPicker } from './StarPicker';

export type ReviewedProduct = Pick<ProductCard, 'id' | 'name' | 'image'>;

interface Props {
  product: ReviewedProduct;
  orderId: string;
  /** The review to edit, or null to write one. */
  review: Review | null;
  onClose: () => void;
}

export function ReviewSheet({ product, orderId, review, onClose }: Props): ReactNode {
  const { t, local } = useLocale();
  const [write] = useWriteReviewMutation();
  const [edit] = useEditReviewMutation();
  const form = useZodForm(ReviewInput, { stars: review?.stars ?? 0, text: review?.text ?? '' });
  const { control } = form;
  const stars = useController({ control, name: 'stars' });
  const length = useWatch({ control, name: 'text' })?.length ?? 0;

  const save = (body: ReviewInput): Promise<Review> =>
    review
      ? edit({ params: { id: review.id }, body }).unwrap()
      : write({ body: { ...body, productId: product.id, orderId } }).unwrap();

  return (
    <EditorSheet
      title={t(review ? 'reviews.edit' : 'reviews.write')}
      form={form}
      onSave={save}
      onClose={onClose}
      savedMessage={t('reviews.saved')}
    >
      <View style={styles.product}>
        <Picture path={product.image} style={styles.picture} />
        <Text variant="strong" align="center">
          {local(product.name)}
        </Text>
        <StarPicker
          value={stars.field.value}
          onChange={stars.field.onChange}
          invalid={stars.fieldState.invalid}
        />
      </View>
      <TextField
        control={control}
        name="text"
        label={t('reviews.text')}
        hint={`${length}/${MAX_REVIEW_LENGTH} · ${t('reviews.firstNameOnly')}`}
        maxLength={MAX_REVIEW_LENGTH}
        multiline
      />
      {review && <DeleteReview id={review.id} onDeleted={onClose} />}
    </EditorSheet>
  );
}

function DeleteReview({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const [remove] = useRemoveReviewMutation();
  const [isAsking, setIsAsking] = useState(false);

  const confirm = async (): Promise<void> => {
    await remove({ params: { id } }).unwrap();
    onDeleted();
    toast(t('reviews.deleted'));
  };

  return (
    <>
      <LinkText color="red" label={t('reviews.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          danger
          icon="trash-outline"
          title={t('reviews.deleteTitle')}
          message={t('reviews.deleteHint')}
          confirmLabel={t('reviews.deleteConfirm')}
          onConfirm={confirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  product: { alignItems: 'center', gap: space.xs },
  picture: { width: scale(95), height: scale(95), borderRadius: radius.round },
});
