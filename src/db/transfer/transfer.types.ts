import type { OutgoingFile, PickedFile } from '@src/core/ports/files';

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

export type RestoreRefusal = 'empty' | 'cutOff' | 'foreign' | 'damaged' | 'newer' | 'tooLarge';

export type RestoreResult =
  { isRestored: true; sessionsAdded: number } | { isRestored: false; cause: RestoreRefusal };

/** The phone's files. Each call yields to the screen as it works, and rejects if storage fails. */
export interface TransferService {
  exportCsv: (onProgress: OnProgress) => Promise<OutgoingFile>;
  backUp: (onProgress: OnProgress) => Promise<OutgoingFile>;
  restore: (file: PickedFile, onProgress: OnProgress) => Promise<RestoreResult>;
}
