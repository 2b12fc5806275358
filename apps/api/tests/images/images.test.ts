import sharp from 'sharp';
import { expect, it } from 'vitest';
import { bodyOf, createCafe, createImage, upload } from '../support';

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'navy' } });

const uploadPhoto = async (bytes) => upload((await createCafe()).owner, '/images', 'photo.jpg', bytes);

const describeServed = async (url) => sharp(await (await fetch(url)).arrayBuffer()).metadata();

it('stores a display size and a thumbnail', async () => {
  const { url, thumbnailUrl } = await bodyOf(uploadPhoto(await canvas(2800, 1400).jpeg().toBuffer()));

  expect([(await describeServed(url)).width, (await describeServed(thumbnailUrl)).width]).toEqual([
    1400, 320,
  ]);
});

it('turns a sideways photo upright', async () => {
  const { url } = await bodyOf(
    uploadPhoto(await canvas(200, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer()),
  );

  expect(await describeServed(url)).toMatchObject({ width: 100, height: 200 });
});

it("strips a photo's metadata", async () => {
  const photo = await canvas(50, 50)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();

  const { url } = await bodyOf(uploadPhoto(photo));

  expect((await describeServed(url)).exif).toBeUndefined();
});

it('serves an image with a long cache lifetime', async () => {
  const { url } = await createImage(await createCafe());

  expect((await fetch(url)).headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

it.each([
  ['a 6 MB file', 'image_too_large', () => Buffer.alloc(6 * 1024 * 1024)],
  ['a text file named .jpg', 'image_unreadable', () => Buffer.from('hello')],
  ['an empty file', 'image_unreadable', () => Buffer.alloc(0)],
  ['a GIF', 'image_unreadable', () => canvas(9, 9).gif().toBuffer()],
  [
    'half a JPEG',
    'image_unreadable',
    async () => (await canvas(900, 900).jpeg().toBuffer()).subarray(0, 1500),
  ],
  ['a small file of 64 megapixels', 'image_too_many_pixels', () => canvas(8000, 8000).jpeg().toBuffer()],
])('refuses %s with %s', async (_name, code, makeFile) => {
  expect((await uploadPhoto(await makeFile())).body.code).toBe(code);
});
