import { MAX_PICTURE_BYTES } from '@halbeej/core/media/api';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { newPerson } from '../../test/support/people';

const server = await emptyShop();
const staff = await newPerson(server, 'staff');

function upload(bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'photo.jpg');
  return staff.try.post('/staff/media', form);
}

test('a portrait photo comes out upright, small and without its location', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const photo = await sharp({ create: { width: 1200, height: 900, channels: 3, noise } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '27/1 34/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { path } = (await upload(photo)).body;

  const detail = await sharp(await server.guest.get(path)).metadata();
  expect(detail).toMatchObject({ format: 'webp', width: 600, height: 800 });
  expect(detail.exif).toBeUndefined();
  const thumbnail = await server.guest.try.get(`${path}/thumb`);
  expect(thumbnail.body.length).toBeLessThanOrEqual(12_000);
  expect(thumbnail.headers['cache-control']).toContain('immutable');
  expect((await upload(photo)).body.path).toBe(path);
});

test('a photo with the faulty header of Samsung’s cameras is taken, and one cut short is not', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const photo = await sharp({ create: { width: 400, height: 300, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const { path } = (await upload(photo)).body;

  const endOfSpectralSelection = photo.indexOf('ffda000c', 'hex') + 12;
  const faulty = Buffer.from(photo);
  faulty[endOfSpectralSelection] = 0;
  expect((await upload(faulty)).body).toEqual({ path });
  expect((await upload(photo.subarray(0, photo.length / 2))).code).toBe('not_a_picture');
});

test.each(['price list', '', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'the text %j named as a photo is refused',
  async (text) => {
    expect(await upload(text)).toMatchObject({ status: 422, code: 'not_a_picture' });
  },
);

test('a file over 15 MB is refused', async () => {
  expect((await upload(Buffer.alloc(MAX_PICTURE_BYTES + 1))).status).toBe(413);
});
