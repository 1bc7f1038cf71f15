import { type CartProduct, MAX_LINES, MAX_QTY } from '@halbeej/core/cart/api';
import { applyEdits, type CartEdit, mostOf, qtyIn } from '@halbeej/core/cart/edits';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '..';
import { cartApi } from '../endpoints/cart';
import { listen } from '../listeners';
import { addRequested, edited, noticed, selectCart, selectWaiting, waitEnded } from './draft';
import './saving';

function whenOnline(change: UnknownAction): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { isOnline } = getState().connection;
    dispatch(isOnline ? change : noticed({ kind: 'offline' }));
    return isOnline;
  };
}

export function setQuantity(product: CartProduct, qty: number): AppThunk<boolean> {
  return whenOnline(edited([{ product, qty }]));
}

/** Adds to what the cart holds, as soon as there is a cart. False means that nothing will be added. */
export function addToCart(additions: CartEdit[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    // A first read of the cart that failed is tried again.
    if (getState().session.user && !selectCart(getState())) {
      void dispatch(cartApi.endpoints.cart.initiate(undefined, { subscribe: false }));
    }
    return dispatch(whenOnline(addRequested(additions)));
  };
}

listen({
  predicate: (_, now) => selectWaiting(now).length > 0 && selectCart(now) !== undefined,
  effect: (_, { dispatch, getState }) => {
    const [waiting, cart] = [selectWaiting(getState()), selectCart(getState())];
    if (!cart) return;
    dispatch(waitEnded());

    const edits = waiting.map(({ product, qty: added }) => {
      const wanted = qtyIn(cart, product.productId) + added;
      const qty = Math.min(wanted, mostOf(product));
      const kind = qty === MAX_QTY ? 'limit' : 'stock';
      if (qty < wanted) dispatch(noticed({ kind, name: product.name, qty }));
      return { product, qty };
    });
    dispatch(
      applyEdits(cart, edits).length > MAX_LINES ? noticed({ kind: 'full' }) : edited(edits),
    );
  },
});
