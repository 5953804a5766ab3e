import { formatMegabytes, HttpError } from '../http/httpError';

const MS_PER_DAY = 86_400_000;

/** Caps the bytes that an address stores in one UTC day. Addresses are kept only in memory. */
export class DailyByteLimit {
  private readonly maxBytes: number;
  private dayEndMs = 0;
  private usageByAddress = new Map<string, { byteCount: number }>();

  constructor(maxBytes: number) {
    this.maxBytes = maxBytes;
  }

  /** Runs `write`, which returns whether it stored `byteCount` bytes, or throws a 429. */
  async runWrite(
    address: string,
    byteCount: number,
    write: () => Promise<boolean>,
  ): Promise<boolean> {
    const usage = this.getUsage(address);
    if (usage.byteCount + byteCount > this.maxBytes) {
      const limit = formatMegabytes(this.maxBytes);
      throw new HttpError(429, `Exceeded the limit of ${limit} stored a day`, {
        code: 'DAILY_BYTE_LIMIT',
        retryAfterSeconds: Math.ceil((this.dayEndMs - Date.now()) / 1000),
      });
    }

    // Counted before the write, so that concurrent writes cannot exceed the limit together.
    usage.byteCount += byteCount;
    let isStored = false;
    try {
      isStored = await write();
      return isStored;
    } finally {
      if (!isStored) usage.byteCount -= byteCount;
    }
  }

  private getUsage(address: string): { byteCount: number } {
    if (Date.now() >= this.dayEndMs) {
      this.dayEndMs = (Math.floor(Date.now() / MS_PER_DAY) + 1) * MS_PER_DAY;
      this.usageByAddress = new Map();
    }
    const usage = this.usageByAddress.get(address) ?? { byteCount: 0 };
    this.usageByAddress.set(address, usage);
    return usage;
  }
}
