import { createMemoryLink } from '../../../dev/standIns/memoryLink';
import { createWatch, createWorld, Device, idle } from './device';
import { DAY_MS, MINUTE_MS, ownPattern, sessionRecord, START_MS } from './records';

/** A phone and a watch that have met. */
export const createPair = async (watchSkewMs = 0, watchOf = createWatch) => {
  const world = createWorld();
  const link = createMemoryLink();
  const phone = new Device('phone', world, link.phone);
  const watch = watchOf(world, link.watch);
  watch.skewMs = watchSkewMs;
  await phone.launch();
  await watch.launch();

  const setConnected = async (isUp: boolean) => {
    await idle();
    link.setConnected(isUp);
    await idle();
  };

  /** Throws unless both devices show the same. */
  const shared = async () => {
    const contents = await phone.contents();
    expect(await watch.contents()).toEqual(contents);
    return { ...contents, ids: contents.sessions.map(({ id }) => id) };
  };

  return { ...world, phone, watch, setConnected, shared };
};
export type Pair = Awaited<ReturnType<typeof createPair>>;

/** In step, with sessions in three months, a rating, a deletion, a pattern and a setting. */
export const createUsedPair = async () => {
  const pair = await createPair();
  const { phone, watch } = pair;
  const pattern = ownPattern('own', 'Maré "baixa" 🌙');
  const january = sessionRecord('january', START_MS - 70 * DAY_MS);
  const deleted = sessionRecord('deleted', START_MS - 2 * DAY_MS);
  await phone.db.patterns.save(pattern);
  await phone.db.settings.update({ bedtimeStart: '22:30' });
  await watch.db.sessions.save(january);
  await watch.db.sessions.rate(january.session, 4);
  await watch.db.sessions.save(sessionRecord('february', START_MS - 40 * DAY_MS, pattern));
  await watch.db.sessions.save(deleted);
  await watch.db.sessions.save(sessionRecord('march'));
  await phone.db.sessions.remove(deleted.session);
  await pair.wait(MINUTE_MS);
  await pair.shared();
  return pair;
};
