import type { Cart } from '@halbeej/core/cart/api';
import { applyEdits, type CartEdit } from '@halbeej/core/cart/edits';
import type { AppThunk } from '..';
import { cartApi } from '../endpoints/cart';
import { listen } from '../listeners';
import { asProblem, type Problem } from '../problem';
import { signedOut } from '../session';
import { answered, edited, noticed, selectSavedCart, selectUnsaved } from './draft';

/** Taps closer together than this go out as one request. */
const TAP_PAUSE_MS = 400;

const readInFlight = cartApi.util.getRunningQueryThunk('cart', undefined);

/** Takes the server's word on the cart, whichever way round it and a read come back. */
export function receiveCart(cart: Cart): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    await dispatch(readInFlight);
    if (getState().session.token !== token) return;
    dispatch(
      cartApi.util.updateQueryData('cart', undefined, (known) =>
        known.version > cart.version ? known : cart,
      ),
    );
  };
}

/** Saves edits on top of the known cart. An undefined coupon stays as it is. */
function save(edits: CartEdit[], couponCode?: string | null): AppThunk<Promise<Cart>> {
  return async (dispatch, getState) => {
    const reread = (): Promise<Cart> =>
      dispatch(
        cartApi.endpoints.cart.initiate(undefined, { forceRefetch: true, subscribe: false }),
      ).unwrap();

    const sendOnTopOf = (base: Cart): Promise<Cart> => {
      const body = {
        items: applyEdits(base, edits).map(({ productId, requestedQty: qty }) => ({
          productId,
          qty,
        })),
        couponCode: couponCode === undefined ? base.coupon?.code : couponCode,
        version: base.version,
      };
      return dispatch(cartApi.endpoints.replaceCart.initiate({ body }, { track: false })).unwrap();
    };

    const known = selectSavedCart(getState()) ?? (await reread());
    const cart = await sendOnTopOf(known).catch(async (error: unknown) => {
      if (asProblem(error).code !== 'stale_edit') throw error;
      return sendOnTopOf(await reread());
    });
    await dispatch(receiveCart(cart));
    return cart;
  };
}

/** Enters a coupon, or removes it with null. A refusal is thrown, for the field to show. */
export function saveCoupon(code: string | null): AppThunk<Promise<Cart>> {
  return (dispatch, getState) => dispatch(save(selectUnsaved(getState()), code));
}

/** A refusal that names a product undoes only that edit, and the others are sent again. */
function refusedAmong(edits: CartEdit[], { details }: Problem): CartEdit[] {
  const { productId } = (details ?? {}) as { productId?: string };
  const named = edits.filter(({ product }) => product.productId === productId);
  return named.length > 0 ? named : edits;
}

// One run lasts from the first unsaved tap until none is left, so requests never overtake each other.
listen({
  predicate: (action, now, before) =>
    edited.match(action) && selectUnsaved(now).length > 0 && selectUnsaved(before).length === 0,
  effect: async (_, { dispatch, getState, condition, cancel, pause }) => {
    condition(signedOut.match).then(cancel, () => null);

    while (selectUnsaved(getState()).length > 0) {
      if (await condition(edited.match, TAP_PAUSE_MS)) continue;
      const edits = selectUnsaved(getState());
      const outcome = await pause(dispatch(save(edits)).catch(asProblem));

      if ('code' in outcome) {
        dispatch(answered(refusedAmong(edits, outcome)));
        dispatch(noticed({ kind: 'refused', problem: outcome }));
        dispatch(cartApi.util.invalidateTags(['Cart']));
        continue;
      }
      dispatch(answered(edits));
      const cut = outcome.adjustments.find(({ productId }) =>
        edits.some(({ product }) => product.productId === productId),
      );
      if (cut) dispatch(noticed({ kind: 'stock', name: cut.name, qty: cut.qty }));
    }
  },
});
