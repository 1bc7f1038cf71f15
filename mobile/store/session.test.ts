import { act } from '@testing-library/react-native';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useSignOut } from '@/hooks/useSignOut';
import { useUser } from '@/hooks/useUser';
import { holdReplies, network, refusal } from '@/test/network';
import { launchWith, pass, signIn } from '@/test/phone';
import { disk, keystore, secureStore } from '@/test/phoneStorage';
import { aCard, sampleShop } from '@/test/sampleShop';
import { createSlice } from '@reduxjs/toolkit';
import type { AppStore } from '.';
import { attemptStarted } from './attempts';
import { languageChosen } from './language';
import { selectSavedCards } from './savedCards';
import { addSlice } from './slices';

jest.useFakeTimers();

const { sampleCart, sampleHome, sampleProduct } = sampleShop.endpoints;
const useSession = () => ({ user: useUser(), signOut: useSignOut() });

const draft = addSlice(
  createSlice({
    name: 'draft',
    initialState: { text: '' },
    reducers: { typed: (_, { payload }) => ({ text: payload }) },
    selectors: { text: ({ text }) => text },
  }),
);

async function signedInAs(name: string) {
  const app = await launchWith(useSession);
  await signIn(app.store, name);
  await pass();
  return app;
}

async function everythingHeld(store: AppStore) {
  await store.persistor.flush();
  return JSON.stringify([store.getState(), [...disk], [...keystore]]);
}

test('a buyer is still signed in after a restart with no signal', async () => {
  await signedInAs('Asha');
  const { result, store } = await launchWith(useSession);
  expect(result.current.user?.name).toBe('Asha');
  expect(store.getState().session.token).toBe('token of Asha');
  expect([...disk.values()].join()).not.toContain('token of Asha');
});

test('the token is saved so that no backup carries it to another phone', async () => {
  await signedInAs('Asha');
  expect(secureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token of Asha', {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('signing out leaves nothing of the buyer, and keeps the catalogue and language', async () => {
  const { store, result } = await signedInAs('Asha');
  network.answer = ({ url }) => ({ data: url === '/product' ? aCard(1) : { for: 'Asha' } });
  await store.dispatch(sampleCart.initiate());
  await store.dispatch(sampleHome.initiate());
  await store.dispatch(sampleProduct.initiate({ query: {} }));
  store.dispatch(attemptStarted({ purpose: 'order', key: 'key of Asha' }));
  store.dispatch(draft.actions.typed('Asha wrote this'));
  await act(async () => store.dispatch(languageChosen('hi')));
  expect(draft.selectors.text(store.getState())).toBe('Asha wrote this');

  await act(async () => result.current.signOut());

  expect(await everythingHeld(store)).not.toContain('Asha');
  expect(selectSavedCards(store.getState())).toEqual([aCard(1)]);
  expect(store.getState().language.chosen).toBe('hi');
  expect(network.requests.at(-1)).toMatchObject({
    url: '/auth/sign-out',
    headers: { authorization: 'Bearer token of Asha' },
  });
});

test('a 401 signs the buyer out', async () => {
  const { store, result } = await signedInAs('Asha');
  network.answer = () => refusal(401, 'signed_out');
  await act(() => store.dispatch(sampleCart.initiate()));
  expect(result.current.user).toBeNull();
  expect(await everythingHeld(store)).not.toContain('Asha');
});

test.each([
  ['reply', { data: { for: 'Asha' } }],
  ['401', refusal(401, 'signed_out')],
])("one buyer's late %s does not touch the next", async (_, lateReply) => {
  const { store, result } = await signedInAs('Asha');
  const release = holdReplies();
  void store.dispatch(sampleCart.initiate());
  await pass();
  await act(async () => result.current.signOut());
  await signIn(store, 'Bhola');
  network.answer = () => ({ data: { for: 'Bhola' } });
  await store.dispatch(sampleCart.initiate());

  release(lateReply);
  await pass();

  expect(result.current.user?.name).toBe('Bhola');
  expect(sampleCart.select()(store.getState()).data).toEqual({ for: 'Bhola' });
  expect(await everythingHeld(store)).not.toContain('Asha');
});

test('a token that cannot be read starts the app as a guest', async () => {
  await signedInAs('Asha');
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  const { store, result } = await launchWith(useSession);
  expect(result.current.user).toBeNull();
  expect(await everythingHeld(store)).not.toContain('Asha');
});

test('a token left by an earlier install is cleared', async () => {
  await signedInAs('Asha');
  disk.clear();
  const { store, result } = await launchWith(useSession);
  expect(result.current.user).toBeNull();
  expect(await everythingHeld(store)).not.toContain('Asha');
});

test('a guest stays a guest whatever the shop replies', async () => {
  network.answer = () => ({ data: { name: 'The shop' } });
  const { result } = await launchWith(() => {
    useAccountSync();
    return [sampleHome.useQuery().data, useUser()];
  });
  await pass();
  expect(result.current).toEqual([{ name: 'The shop' }, null]);
});
