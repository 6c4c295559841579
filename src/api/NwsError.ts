/**
 * - `offline`: no connection, or a timeout.
 * - `unavailable`: NWS answered with an error status.
 * - `unreadable`: the body is not the expected data.
 * - `outsideCoverage`: NWS has nothing for the point.
 */
export type NwsErrorKind = 'offline' | 'unavailable' | 'unreadable' | 'outsideCoverage';

export class NwsError extends Error {
  constructor(
    readonly kind: NwsErrorKind,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'NwsError';
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof NwsError && error.status === status;
}
