import type { Edit } from '@src/core/sync/merge';

import type { ChangeTopic, Database } from '../database.types';
import type { Link } from './link';
import type { Shards } from './shards';
import type { Values } from './values';

/** Storage is touched only inside `read` or `write`, whose tasks run one at a time and never nest. */
export interface Store {
  values: Values;
  link: Link;
  shards: Shards;
  read: <T>(task: () => Promise<T>) => Promise<T>;
  /** First finishes a Delete all that was cut short, so that it never takes later data with it. */
  write: <T>(task: () => Promise<T>) => Promise<T>;
  newEdit: () => Edit;
  /** Subscribers hear of each topic once, as the running task ends. */
  announce: (topic: ChangeTopic) => void;
  subscribe: Database['subscribe'];
}
