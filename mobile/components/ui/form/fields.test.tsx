import { Paise } from '@halbeej/core/api/fields';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as z from 'zod';
import { holdReplies } from '@/test/network';
import { show } from '@/test/show';
import { EditorSheet } from './EditorSheet';
import { MoneyField } from './NumberField';
import { PicturesField } from './PicturesField';
import { useZodForm } from './useZodForm';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const Product = z.object({ pricePaise: Paise.min(100), images: z.array(z.string()) });

function Editor({ onSave }) {
  const form = useZodForm(Product, { pricePaise: 15_050, images: ['/media/old'] });
  return (
    <EditorSheet title="Product" form={form} onSave={onSave} onClose={jest.fn()}>
      <MoneyField control={form.control} name="pricePaise" label="Price" />
      <PicturesField control={form.control} name="images" label="Pictures" max={3} />
    </EditorSheet>
  );
}

const button = (name: string) => screen.getByRole('button', { name });

async function savePrice(typed: string, onSave = jest.fn()) {
  await show(<Editor onSave={onSave} />);
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('150.50');
  fireEvent.changeText(screen.getByLabelText('Price'), typed);
  await userEvent.press(button('Save'));
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(typed);
  return onSave;
}

test.each([
  ['₹1,25,000', 12_500_000],
  ['19.99', 1999],
  ['१५०', 15_000],
])('a price typed as %s is saved as %i paise', async (typed, pricePaise) => {
  expect(await savePrice(typed)).toHaveBeenCalledWith(expect.objectContaining({ pricePaise }));
});

test.each([
  ['2,4', 'Enter an amount in rupees, such as 1,250 or 19.50.'],
  ['0.50', 'Enter ₹1 or more.'],
  ['', 'Fill this in.'],
])('a price typed as "%s" is refused: %s', async (typed, advice) => {
  expect(await savePrice(typed)).not.toHaveBeenCalled();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('a refused save says why and keeps what was typed', async () => {
  await savePrice('160', jest.fn().mockRejectedValue({ code: 'stale_edit' }));
  expect(screen.getByText(/Someone else changed this/)).toBeOnTheScreen();
});

test('Save waits for a picture that is on its way, which can then be moved first', async () => {
  const onSave = jest.fn();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });
  await show(<Editor onSave={onSave} />);
  const release = holdReplies();

  await userEvent.press(button('Add picture'));
  await waitFor(() => expect(button('Save')).toBeDisabled());
  await act(async () => release({ data: { path: '/media/new' } }));
  await userEvent.press(await screen.findByRole('button', { name: 'Move picture 2 earlier' }));
  await userEvent.press(button('Save'));

  expect(onSave.mock.lastCall[0].images).toEqual(['/media/new', '/media/old']);
});
