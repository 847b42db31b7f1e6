import { ERROR_STATUS_CODES, type ErrorBody } from '@food-journal/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { ApiError } from './api-error.ts';

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = convertToApiError(error, request);
  const statusCode = ERROR_STATUS_CODES[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(statusCode).send({ error: { code, message } } satisfies ErrorBody);
}

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (ValidationError.isError(error)) return new ApiError('invalid_input', error.message);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('payload_too_large', `body must be at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new ApiError(
      'unsupported_media_type',
      'Content-Type must be application/json, or image/jpeg for a photo',
    );
  }
  // The router's own messages repeat the whole URL.
  if (error.code === 'FST_ERR_BAD_URL' || error.code === 'FST_ERR_MAX_PARAM_LENGTH') {
    return new ApiError('invalid_input', 'path has a malformed or overlong parameter');
  }
  // Fastify sets a 4xx statusCode on each request that it cannot parse.
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', `Unexpected error in request ${request.id}`);
}
