import sharp from 'sharp';
import { renderSizes } from '../../apps/api/src/services/images/store';
import type { Stage } from './stage';

/** Stores a drawing as if it had been uploaded, and returns its id. */
export async function addPicture({ database, businessId, now }: Stage, svg: string): Promise<string> {
  const sizes = await renderSizes(await sharp(Buffer.from(svg)).png().toBuffer());
  const image = await database
    .insertInto('images')
    .values({ ...sizes, businessId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return image.id;
}
