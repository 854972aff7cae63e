export type BackupErrorReason = 'not-a-backup' | 'truncated' | 'corrupt' | 'newer-version';

/** The archive is invalid or unsupported. An I/O failure is not a BackupError. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
