import { JSONParser } from '@streamparser/json';

import type { PickedFile } from '@src/core/ports/files';
import type { Change } from '@src/core/sync/change';
import { BACKUP_RULES } from '@src/core/transfer/backup';

import { changeSchema } from '../schemas/change';
import type { Pace } from './pacer';
import type { RestoreRefusal } from './transfer.types';

const CHUNK_BYTES = 32_768;

interface Scan {
  header: Record<string, unknown>;
  changes: Change[];
  /** A syntax error, or a record that does not fit. */
  hasFault: boolean;
  isComplete: boolean;
}

const scan = async (text: string, pace: Pace): Promise<Scan> => {
  const found: Scan = { header: {}, changes: [], hasFault: false, isComplete: false };
  const parser = new JSONParser({
    paths: ['$.format', '$.version', '$.recordCount', '$.records.*'],
    keepStack: false,
  });
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) {
      found.header[String(key)] = value;
      return;
    }
    const { data } = changeSchema.safeParse(value);
    if (data) found.changes.push(data);
    else found.hasFault = true;
  };

  const bytes = new TextEncoder().encode(text);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await pace(start / bytes.length);
    try {
      parser.write(bytes.subarray(start, start + CHUNK_BYTES));
    } catch {
      return { ...found, hasFault: true };
    }
  }
  return { ...found, isComplete: parser.isEnded };
};

/** Checks the whole file, so that one that is refused has changed nothing. */
export const readBackup = async (
  file: PickedFile,
  pace: Pace,
): Promise<Change[] | RestoreRefusal> => {
  if (file.sizeBytes > BACKUP_RULES.maxBytes) return 'tooLarge';
  // Trimming drops a byte order mark too.
  const text = (await file.text()).trim();
  if (text === '') return 'empty';
  if (!text.startsWith('{')) return 'foreign';

  const { header, changes, hasFault, isComplete } = await scan(text, pace);
  const { format, version, recordCount } = header;
  const isCutOff = !isComplete && !hasFault;
  if (format !== BACKUP_RULES.format)
    return isCutOff && format === undefined ? 'cutOff' : 'foreign';
  if (typeof version === 'number' && version > BACKUP_RULES.version) return 'newer';
  if (isCutOff) return 'cutOff';
  const isSound = !hasFault && version === BACKUP_RULES.version && recordCount === changes.length;
  return isSound ? changes : 'damaged';
};
