export type BackupErrorReason = 'not-a-backup' | 'truncated' | 'corrupt' | 'newer-version';

/** The archive itself is at fault, as opposed to the device that reads it. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
