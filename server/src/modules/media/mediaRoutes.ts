import { API_ROUTES, ApiError, MAX_PHOTO_BYTES } from '@fairsies/contract';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../context';
import type { RouteHandlers } from '../../infrastructure/http/routeHandlers';
import { readPhotoFile, storePhoto } from './mediaService';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const { fileField } = API_ROUTES.uploadPhoto;
  const throwMalformedError = (): never => {
    throw new ApiError(
      'INVALID_REQUEST',
      `Send one whole file in the multipart field "${fileField}"`,
    );
  };
  // The plugin's own size error misses a file that ends just past the limit; `truncated` does not.
  const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(throwMalformedError);
  if (part?.fieldname !== fileField) return throwMalformedError();

  const bytes = await part.toBuffer().catch(throwMalformedError);
  if (part.file.truncated)
    throw new ApiError(
      'PHOTO_TOO_LARGE',
      `A photo can be at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB`,
    );
  return bytes;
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
