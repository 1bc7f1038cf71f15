import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { show } from '@/test/show';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useToast } from './Toast';

const topModal = () => screen.UNSAFE_getAllByType(Modal).at(-1)!;
const pressPhonesBack = () => fireEvent(topModal(), 'requestClose');

function ToastButton() {
  const toast = useToast();
  return <Button label="Apply" onPress={() => toast('Coupon applied')} />;
}

async function openSheet(dirty: boolean) {
  const onClose = jest.fn();
  await show(
    <Sheet title="Coupon" dirty={dirty} onClose={onClose}>
      <ToastButton />
    </Sheet>,
  );
  return onClose;
}

test('the back button closes a sheet', async () => {
  const onClose = await openSheet(false);
  pressPhonesBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('with something typed, the back button asks first and never discards by itself', async () => {
  const onClose = await openSheet(true);

  pressPhonesBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  pressPhonesBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  pressPhonesBack();
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('however tall a sheet is, it has no room under the status bar', async () => {
  await show(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <Sheet title="Coupon" onClose={jest.fn()}>
        {null}
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  const [room] = topModal().findAll(
    (node) => node.type === 'View' && node.props.onAccessibilityEscape,
  );
  expect(room).toHaveStyle({ marginTop: 59, overflow: 'hidden' });
});

test('a toast shows once, above the sheet', async () => {
  await openSheet(false);
  fireEvent.press(screen.getByRole('button', { name: 'Apply' }));
  expect(screen.getAllByText('Coupon applied')).toHaveLength(1);
  expect(within(topModal()).getByText('Coupon applied')).toBeOnTheScreen();
});
