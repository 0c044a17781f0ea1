import type { FiguresReport } from '../health/figures';
import type { Change, Version } from './change';

export const SYNC_RULES = {
  format: 1,
  maxMessageBytes: 48_000,
  /** Leaves room for the envelope. The largest valid change is smaller. */
  maxBatchBytes: 44_000,
  maxInFlight: 4,
  firstRetryMs: 5000,
  maxRetryMs: 900_000,
  rememberedClears: 20,
} as const;

export type MessageBody =
  | { type: 'hello' }
  | { type: 'changes'; changes: Change[] }
  | { type: 'ack'; messageId: string; saved: Version[] }
  | { type: 'clear'; clearId: string; beforeMs: number | null }
  | { type: 'clear_reply'; clearId: string; askedAtMs: number; isDone: boolean }
  | { type: 'figures'; report: FiguresReport };

export interface Envelope {
  format: typeof SYNC_RULES.format;
  id: string;
  /** Install ids: the sender's, and the receiver's as far as the sender knows. */
  from: string;
  to: string | null;
  /** The sender's wall clock as the message left. */
  clockMs: number;
}

export type SyncMessage = Envelope & MessageBody;

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** As many of the first changes as fit one message. */
export const firstBatch = (changes: Change[]): Change[] => {
  let bytes = 0;
  const overflowIndex = changes.findIndex((change) => {
    bytes += byteLength(JSON.stringify(change)) + 1;
    return bytes > SYNC_RULES.maxBatchBytes;
  });
  return overflowIndex === -1 ? changes : changes.slice(0, overflowIndex);
};

export const retryDelayMs = (retriesSoFar: number): number =>
  Math.min(SYNC_RULES.firstRetryMs * 2 ** retriesSoFar, SYNC_RULES.maxRetryMs);
