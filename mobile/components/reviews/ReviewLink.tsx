import { type ReactNode, useState } from 'react';
import { LinkText } from '@/components/ui/LinkText';
import { Row } from '@/components/ui/Row';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';
import { useMyReviewQuery } from '@/store/endpoints/reviews';
import { type ReviewedProduct, ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

interface Props {
  product: ReviewedProduct;
  /** The delivered order that held it. Without one, the link shows only if the server finds one. */
  orderId?: string;
}

export function ReviewLink({ product, orderId }: Props): ReactNode {
  const { t, local } = useLocale();
  const isGuest = !useUser();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const { currentData: mine, isFetching } = useMyReviewQuery(
    { params: { id: product.id } },
    { skip: isGuest },
  );
  const deliveredIn = orderId ?? mine?.orderId;
  if (!deliveredIn) return null;

  const review = mine?.review ?? null;
  const label = t(review ? 'reviews.edit' : 'reviews.write');
  return (
    <Row wrap>
      {review && <Stars rating={review.stars} />}
      <LinkText
        label={label}
        aria-label={`${label}: ${local(product.name)}`}
        disabled={!isOnline || isFetching}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReviewSheet
          product={product}
          orderId={deliveredIn}
          review={review}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
