import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod/v3';

import { isKnownErrorCode } from '../core/errorMessages';
import { AppError, type AppErrorCode } from '../core/errors';

const errorBodySchema = z.object({ code: z.string(), detail: z.string() });

const CODES_BY_STATUS: Partial<Record<number, AppErrorCode>> = {
  403: 'access_denied',
  404: 'not_found',
  413: 'payload_too_large',
};

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Returns the error for a response that has no API error body, as from a proxy. */
export function createStatusError(httpStatus: number): AppError {
  const defaultCode = httpStatus >= 500 ? 'internal_error' : 'invalid_response';
  const code = CODES_BY_STATUS[httpStatus] ?? defaultCode;
  return new AppError(code, `response with status=${httpStatus} has no API body`, { httpStatus });
}

/** Returns the JSON of a successful API response, and throws an `AppError` for any other. */
export function parseResponse(status: number, bodyText: string): unknown {
  if (status === 204) {
    return null;
  }
  const [syntaxError, body] = attempt((): unknown => JSON.parse(bodyText));
  if (isSuccessStatus(status) && !syntaxError) {
    return body;
  }
  const errorBody = errorBodySchema.safeParse(body).data;
  if (!errorBody) {
    throw createStatusError(status);
  }
  const code = isKnownErrorCode(errorBody.code) ? errorBody.code : 'unknown';
  throw new AppError(code, errorBody.detail, { httpStatus: status });
}

/** Guards a response that sync acts on against JSON from anything other than the API. */
export function assertResponseShape(schema: z.ZodType, body: unknown): void {
  const { error } = schema.safeParse(body);
  if (error) {
    throw new AppError('invalid_response', error.message);
  }
}
