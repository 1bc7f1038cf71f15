import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { show } from '@/test/show';
import { Button } from './Button';
import { Input } from './Input';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

const WINDOW_HEIGHT = 740;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS = 72;

function moveKeyboard(move: 'Show' | 'Hide') {
  const endCoordinates = {
    screenY: WINDOW_HEIGHT - (move === 'Show' ? KEYBOARD_HEIGHT : SYSTEM_BARS),
  };
  const event = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${move}`;
  return act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

const form = {
  footer: <Button label="Save" onPress={jest.fn()} />,
  children: <Input label="Landmark" />,
};
const places = {
  screen: <Screen {...form} />,
  sheet: <Sheet {...form} title="Address" onClose={jest.fn()} />,
};

test.each(Object.entries(places))(
  'in a %s the field and its button stay above the keyboard',
  async (_, place) => {
    await show(place);
    const avoiding = screen.UNSAFE_getByType(KeyboardAvoidingView);
    const frame = avoiding.findByType('View');
    const layout = { x: 0, y: 0, width: 360, height: WINDOW_HEIGHT };
    await act(() => frame.props.onLayout({ persist: jest.fn(), nativeEvent: { layout } }));

    await moveKeyboard('Show');

    expect(frame).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(within(frame).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    const scroller = avoiding.findByType(ScrollView);
    expect(within(scroller).getByLabelText('Landmark')).toBeOnTheScreen();
    expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');

    await moveKeyboard('Hide');
    expect(frame).toHaveStyle({ paddingBottom: 0 });
  },
);
