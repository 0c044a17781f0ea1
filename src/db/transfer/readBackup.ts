import { JSONParser } from '@streamparser/json';

import type { PickedFile } from '@src/core/ports/files';
import type { Address, Change } from '@src/core/sync/change';
import { BACKUP_RULES } from '@src/core/transfer/backup';

import { changeSchema } from '../schemas/change';
import type { Pace } from './pacer';
import type { RestoreRefusal } from './transfer.types';

const CHUNK_BYTES = 32_768;

/** A checked change, kept as text, which takes a tenth of the memory of its parsed samples. */
export interface BackupRecord extends Address {
  json: string;
}

export const changeOf = ({ json }: BackupRecord): Change => JSON.parse(json) as Change;

interface Scan {
  header: Record<string, unknown>;
  records: BackupRecord[];
  /** A syntax error, or a record that does not fit. */
  hasFault: boolean;
  isComplete: boolean;
}

const scan = async (text: string, pace: Pace): Promise<Scan> => {
  const found: Scan = { header: {}, records: [], hasFault: false, isComplete: false };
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
    if (data) found.records.push({ shard: data.shard, id: data.id, json: JSON.stringify(data) });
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
): Promise<BackupRecord[] | RestoreRefusal> => {
  if (file.sizeBytes > BACKUP_RULES.maxBytes) return 'tooLarge';
  // Trimming drops a byte order mark too.
  const text = (await file.text()).trim();
  if (text === '') return 'empty';
  if (!text.startsWith('{')) return 'foreign';

  const { header, records, hasFault, isComplete } = await scan(text, pace);
  const { format, version, recordCount } = header;
  const isCutOff = !isComplete && !hasFault;
  if (format !== BACKUP_RULES.format)
    return isCutOff && format === undefined ? 'cutOff' : 'foreign';
  if (typeof version === 'number' && version > BACKUP_RULES.version) return 'newer';
  if (isCutOff) return 'cutOff';
  const isSound = !hasFault && version === BACKUP_RULES.version && recordCount === records.length;
  return isSound ? records : 'damaged';
};
