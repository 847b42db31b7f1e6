import { entryIdSchema, MAX_PHOTO_BYTES, parseInput } from '@food-journal/core';
import type { FastifyInstance } from 'fastify';
import { string } from 'yup';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../../http/api-error.ts';
import { authenticateRequest } from '../../../http/authentication.ts';
import { uploadMealPhoto } from './meal-photos.ts';
import { PHOTO_VARIANTS } from './photo-storage.ts';
import { findReadableEntryOwnerId } from './queries.ts';
import { isPhotoUrlValid } from './signed-urls.ts';

const uploadSchema = entryIdSchema.shape({ recognize: string().oneOf(['true', 'false']) });

const downloadSchema = entryIdSchema.shape({
  variant: string().oneOf(PHOTO_VARIANTS).required(),
  viewerId: string().default(''),
  expires: string().default(''),
  signature: string().default(''),
});

export function registerPhotoRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  // A separate scope, so that only this route accepts image/jpeg, and it accepts nothing else.
  server.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, finishParsing) => {
      finishParsing(null, body);
    });
    scope.put('/v1/entries/:id/photo', { bodyLimit: MAX_PHOTO_BYTES }, async (request) => {
      const context = await authenticateRequest(dependencies, request);
      const { id, recognize } = parseInput(uploadSchema, Object.assign({}, request.query, request.params));
      if (!Buffer.isBuffer(request.body)) throw new ApiError('invalid_photo', 'body must be a JPEG image');
      return uploadMealPhoto(context, {
        mealId: id,
        jpeg: request.body,
        shouldRecognize: recognize === 'true',
      });
    });
    done();
  });

  server.get('/v1/photos/:id/:variant', async (request, reply) => {
    const input = parseInput(downloadSchema, Object.assign({}, request.query, request.params));
    if (!isPhotoUrlValid(dependencies, input)) throw createNotFoundError('Photo');

    // The row decides, not the file: a job deletes the file some time after the meal.
    const userId = await findReadableEntryOwnerId(dependencies, input.viewerId, input.id);
    const jpeg =
      userId && (await dependencies.photoStorage.readPhoto({ userId, mealId: input.id }, input.variant));
    if (!jpeg) throw createNotFoundError('Photo');
    return reply.type('image/jpeg').header('cache-control', 'private, max-age=900').send(jpeg);
  });
}
