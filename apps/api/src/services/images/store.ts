import { mostImagePixels, thumbnailOf, type UploadedImage } from '@mohur/contract';
import sharp from 'sharp';
import type { Context } from '../../context';
import type { Actor } from '../../support/access';
import { allowances } from '../../support/allowances';
import { requireRoomFor } from '../../support/limits';
import { notFound, Refusal } from '../../support/refusal';
import { spendAttempt } from '../../support/throttle';
import { imageUrl } from './references';

sharp.cache(false);

// Checked before sharp sees the file, so that an upload reaches none of its other decoders.
const isJpegOrPng = (picture: Buffer) => /^(ffd8ff|89504e47)/.test(picture.toString('hex', 0, 4));

function refuseAsUnreadable(): never {
  throw new Refusal('image_unreadable');
}

// sharp writes no metadata unless asked to, which is what strips a photo's location.
const render = (picture: Buffer, longestSide: number) =>
  sharp(picture, { failOn: 'error' })
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(refuseAsUnreadable);

export async function renderSizes(picture: Buffer) {
  const { width, height } = await sharp(picture, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > mostImagePixels) throw new Refusal('image_too_many_pixels');
  return { display: await render(picture, 1400), thumbnail: await render(picture, 320) };
}

export async function storeImage(context: Context, actor: Actor, picture: Buffer): Promise<UploadedImage> {
  const { businessId } = actor;
  if (!isJpegOrPng(picture)) refuseAsUnreadable();
  await spendAttempt(context, allowances.imageUploads(businessId));
  const sizes = await renderSizes(picture);
  const { id } = await context.database.transaction().execute(async (transaction) => {
    await requireRoomFor(transaction, actor, 'images');
    return transaction
      .insertInto('images')
      .values({ ...sizes, businessId, createdAt: context.clock() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  const url = imageUrl(context, id);
  return { url, thumbnailUrl: thumbnailOf(url) };
}

export async function readImage(
  context: Context,
  imageId: string,
  size: 'display' | 'thumbnail',
): Promise<Buffer> {
  const image = await context.database
    .selectFrom('images')
    .select(size)
    .where('id', '=', imageId)
    .executeTakeFirstOrThrow(notFound);
  return image[size];
}
