import { API_ROUTES, ApiError, MAX_PHOTO_BYTES } from '@fairsies/contract';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { readPhotoFile, storePhoto } from './mediaService';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const { fileField } = API_ROUTES.uploadPhoto;
  try {
    const file = await request.file({
      limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (file?.fieldname === fileField) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(
        'PHOTO_TOO_LARGE',
        `A photo can be at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB`,
      );
    }
  }
  throw new ApiError(
    'INVALID_REQUEST',
    `Send one whole file in the multipart field "${fileField}"`,
  );
}

export function createMediaRoutes(
  context: ServerContext,
): RouteHandlers<'uploadPhoto' | 'getPhoto'> {
  return {
    async uploadPhoto({ member, request }) {
      await context.rateLimiter.consumeQuota('uploads', member.id);
      return storePhoto(context, member.id, await readUploadedFile(request));
    },
    async getPhoto({ params, reply }) {
      const bytes = await readPhotoFile(context, params.key);
      // `private` keeps a deleted photo from living on in a shared cache.
      void reply
        .type(API_ROUTES.getPhoto.responseType)
        .header('cache-control', 'private, max-age=31536000, immutable');
      return bytes;
    },
  };
}
