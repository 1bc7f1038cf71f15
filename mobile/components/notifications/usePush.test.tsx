import { fireEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { useUser } from '@/hooks/useUser';
import { network } from '@/test/network';
import { launch, pass, signIn } from '@/test/phone';
import { systemTray } from '../../../dev/mobile/standIns/notifier/systemTray';
import { PushSetting } from './PushSetting';
import { usePush } from './usePush';

jest.useFakeTimers();

function Page() {
  usePush();
  const user = useUser();
  return user && <PushSetting user={user} />;
}

function libraryThatAnswers(granted: boolean) {
  return {
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getPermissionsAsync: async () => ({ granted }),
    scheduleNotificationAsync: jest.fn(),
  };
}

async function followOrder(load: () => Promise<unknown>, { push = true } = {}) {
  network.answer = () => ({ data: { features: { push } } });
  const { store, wrapper } = await launch({
    notifier: {
      requestPermission: systemTray(load, jest.fn()).requestPermission,
      registerDevice: async () => 'this-phone',
      onMessage: () => jest.fn(),
    },
  });
  const initialUrl = '/orders/01900000-0000-7000-8000-000000000000';
  renderRouter({ 'orders/[id]': Page }, { initialUrl, wrapper });
  await pass();
  await signIn(store, 'Ramesh');
  for (let step = 0; step < 5; step++) await pass();
}

const registrations = () => network.requests.filter(({ url }) => url === '/me/device');

test.each([
  ['the library throws as it loads', () => Promise.reject(new Error('No native module'))],
  ['permission is refused', async () => libraryThatAnswers(false)],
])('when %s, the app runs and Account points to Settings', async (_, load) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
  await followOrder(load);
  fireEvent.press(screen.getByText('Allow in Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(registrations()).toEqual([]);
});

test('with permission, the phone is registered once and Account gives no hint', async () => {
  await followOrder(async () => libraryThatAnswers(true));
  expect(registrations()).toHaveLength(1);
  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.queryByText('Allow in Settings')).toBeNull();
});

test('a shop with no push sender asks nothing and shows no toggle', async () => {
  const load = jest.fn();
  await followOrder(load, { push: false });
  expect(load).not.toHaveBeenCalled();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the phone prompts once, and a tap on its notification gives back the subject', async () => {
  const [library, onOpen] = [libraryThatAnswers(true), jest.fn()];
  const tray = systemTray(async () => library, onOpen);
  await Promise.all([tray.requestPermission(), tray.requestPermission()]);
  const about = { kind: 'order', id: '7' };
  await tray.show({ notificationId: '1', title: 'Shipped', body: '', about });

  const [[request]] = library.scheduleNotificationAsync.mock.calls;
  library.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request } });
  expect(onOpen).toHaveBeenCalledWith(about);
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
