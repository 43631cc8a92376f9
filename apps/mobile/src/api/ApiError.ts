export type ApiErrorReason = 'unreachable' | 'refused' | 'invalidResponse' | 'unsupportedFormat';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly reason: ApiErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
