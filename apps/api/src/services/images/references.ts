import { id } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Actor } from '../../support/access';
import { fieldRefusal } from '../../support/refusal';

// Records hold an image's id and not its address, so pictures survive a change of PUBLIC_URL.
export const imageUrl = (context: Context, imageId: string) => `${context.publicUrl}/images/${imageId}`;

export const optionalImageUrl = (context: Context, imageId: string | null) =>
  imageId && imageUrl(context, imageId);

/** The id behind an address that `POST /images` gave this business. Null and undefined pass through. */
export async function imageIdOf(
  database: Database,
  actor: Actor,
  field: string,
  url: string | null | undefined,
) {
  if (!url) return url;
  const unknown = () => fieldRefusal(field, 'image_unknown');
  const imageId = id.safeParse(url.split('/images/').at(-1));
  if (!imageId.success) throw unknown();

  const image = await database
    .selectFrom('images')
    .select('id')
    .where('businessId', '=', actor.businessId)
    .where('id', '=', imageId.data)
    .forKeyShare()
    .executeTakeFirstOrThrow(unknown);
  return image.id;
}
