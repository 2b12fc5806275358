import { z } from 'zod';
import { requiredText } from './values';

export const imageErrors = {
  image_too_large: { status: 413, message: 'Choose a photo of at most 5 MB.' },
  image_too_many_pixels: { status: 413, message: 'Choose a photo of at most 50 megapixels.' },
  image_unreadable: { status: 422, message: "That file isn't a JPEG or PNG image." },
  image_unknown: { status: 422, message: 'Upload this photo again.' },
};

export const largestImageBytes = 5 * 1024 * 1024;
export const mostImagePixels = 50_000_000;

/** A `url` from `POST /images`, or null for no picture. */
export const imageInput = requiredText(500).nullable();

export const uploadedImageSchema = z.object({ url: z.string(), thumbnailUrl: z.string() });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const thumbnailOf = (imageUrl: string) => `${imageUrl}/thumbnail`;
