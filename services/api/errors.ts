import type { ErrorResponse } from '@/types/schemas';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** A failed API call. status is 0 when no response arrived. message is for the user. */
export class ApiError extends Error implements ErrorResponse {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, body: Partial<ErrorResponse>) {
    super(body.message ?? UNEXPECTED_ERROR_MESSAGE);
    this.status = status;
    this.code = body.code ?? 'unexpected_response';
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
