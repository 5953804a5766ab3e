interface HttpErrorDetails {
  /** Sent as `Retry-After`. */
  retryAfterSeconds?: number;
  /** Sent in the body, where the status alone does not identify the cause. */
  code?: string;
}

/** An error whose status and message are sent to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly details: HttpErrorDetails;

  constructor(statusCode: number, message: string, details: HttpErrorDetails = {}) {
    super(message);
    this.statusCode = statusCode;
    this.details = details;
  }
}

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / 1_000_000} MB`;
}
