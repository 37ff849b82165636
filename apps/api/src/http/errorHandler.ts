import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { NoResultError } from 'kysely';
import { isForeignKeyViolation } from '../database/database';
import { ApiError, InvalidInputError, NotFoundError } from './errors';

/** A row that the request had already checked, such as the viewer's account, was deleted while it ran. */
function isMissingRowError(error: unknown): boolean {
  return isForeignKeyViolation(error) || error instanceof NoResultError;
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(({ instancePath, message }) => `${instancePath.slice(1)}: ${message}`);
    return new InvalidInputError(problems.join('; '));
  }
  if (isMissingRowError(error)) return new NotFoundError('This no longer exists.');
  // Fastify's own client errors: malformed JSON, an oversized body, an unsupported content type.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Please try again.');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, code, message, details } = convertToApiError(error);
  const logFields = { err: error, route: request.routeOptions.url };
  if (statusCode >= 500) request.log.error(logFields, 'Request failed');
  if (isMissingRowError(error)) request.log.warn(logFields, 'A row was deleted during the request');
  return reply.code(statusCode).send({ ...details, code, message });
}
