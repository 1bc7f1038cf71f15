import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import PagerView from 'react-native-pager-view';
import { show } from '@/test/show';
import { SeedlingArtwork } from './Artwork';
import { Gallery } from './Gallery';

const thumbnail = (number: number) => screen.getByRole('radio', { name: `Picture ${number} of 3` });

test('a swipe marks the thumbnail, and a tap on a thumbnail turns the page', async () => {
  await show(<Gallery label="Wheat seed" paths={['/media/a', '/media/b', '/media/c']} />);
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPage').mockImplementation();

  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 1 } });
  expect(thumbnail(2)).toBeChecked();

  fireEvent.press(thumbnail(3));
  expect(setPage.mock.calls).toEqual([[2]]);
});

test('a picture that cannot load gives way to its thumbnail, and then to a drawing', async () => {
  await show(<Gallery label="Wheat seed" paths={['/media/a']} />);
  const picture = () => screen.UNSAFE_getByType(Image);
  expect(picture().props.source.uri).toBe('http://shop.test/media/a');

  fireEvent(picture(), 'error');
  expect(picture().props.source.uri).toBe('http://shop.test/media/a/thumb');

  fireEvent(picture(), 'error');
  expect(screen.UNSAFE_queryAllByType(SeedlingArtwork)).toHaveLength(1);
});
