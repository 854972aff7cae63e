import type { RefusalReason } from './callables';

/** `unreachable`: no usable response, timeouts included. `permission-denied`: refused by the rules or the bucket. */
export type BackendErrorReason = RefusalReason | 'unreachable' | 'permission-denied';

export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly reason: BackendErrorReason;
  readonly retryAfterMs: number | null;

  constructor(
    reason: BackendErrorReason,
    options: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(`Backend request failed with reason "${reason}"`, { cause: options.cause });
    this.reason = reason;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}

export function getBackendErrorReason(error: unknown): BackendErrorReason | null {
  return error instanceof BackendError ? error.reason : null;
}
