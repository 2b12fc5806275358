import { idParams, largestImageBytes, uploadedImageSchema } from '@mohur/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { readUpload } from '../http/uploads';
import { readImage, storeImage } from '../services/images/store';

const sendImage = (reply: FastifyReply, image: Buffer) =>
  reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable').send(image);

export function imageRoutes(api: Api, context: Context) {
  api.post('/images', {
    config: { permission: 'images.upload', uploadFields: {} },
    schema: {
      summary: 'Upload a picture',
      description: 'Takes a JPEG or PNG of at most 5 MB as the multipart field `file`.',
      response: { 200: uploadedImageSchema },
    },
    handler: async (request) => {
      const { file } = await readUpload(request, { bytes: largestImageBytes, refusal: 'image_too_large' });
      return storeImage(context, request.member, file.bytes);
    },
  });

  api.get('/images/:id', {
    config: { permission: 'public', answersWith: 'image/webp' },
    schema: { summary: 'Download a picture', params: idParams },
    handler: async ({ params }, reply) => sendImage(reply, await readImage(context, params.id, 'display')),
  });

  api.get('/images/:id/thumbnail', {
    config: { permission: 'public', answersWith: 'image/webp' },
    schema: { summary: "Download a picture's thumbnail", params: idParams },
    handler: async ({ params }, reply) => sendImage(reply, await readImage(context, params.id, 'thumbnail')),
  });
}
