import { addToTotals, NO_TOTALS } from '@src/core/insights/totals';
import { NewerStoreError } from '@src/db/errors';

import { dump, idle, type Device } from '../../helpers/db/device';
import { createPair, createUsedPair, type Pair } from '../../helpers/db/pair';
import { DAY_MS, history, journalEntry, sessionRecord, START_MS } from '../../helpers/db/records';

const FEBRUARY_KEY = 'records/2027-02.2';
const late = sessionRecord('late', START_MS - 50 * DAY_MS);

const expectWhole = async (device: Device) => {
  const { sessions, samples, totals } = await device.contents();
  expect(totals).toEqual(addToTotals(NO_TOTALS, sessions));
  expect(samples.every((list) => list && list.length > 0)).toBe(true);
  expect((await device.backUp()).split('session_upsert')).toHaveLength(sessions.length + 1);
};

describe('a stop at any write', () => {
  const ACTIONS: Record<string, (pair: Pair, backup: string) => Promise<unknown>> = {
    'a save and its sync': ({ watch }) => watch.db.sessions.save(late),
    'a deletion and its sync': ({ phone }) =>
      phone.db.sessions.remove({ id: 'january', localDate: '2027-01-20' }),
    'Delete all': ({ phone }) => phone.db.deleteAll(),
    'a restore': ({ phone }, backup) => phone.restore(backup),
    'a catch-up': ({ watch }) => watch.reinstall(),
  };
  const cases = Object.keys(ACTIONS).flatMap((name) => [
    [name, 'phone'] as const,
    [name, 'watch'] as const,
  ]);

  it.each(cases)('of %s leaves the %s whole, and the work can be finished', async (name, kind) => {
    const source = (await createPair()).phone;
    for (const days of [10, 50, 100])
      await source.db.sessions.save(sessionRecord(`d${days}`, START_MS - days * DAY_MS));
    const backup = await source.backUp();
    const reference = await createUsedPair();
    const before = await reference.shared();
    await ACTIONS[name](reference, backup);
    const after = await reference.shared();

    let wasStopped = true;
    for (let writes = 0; wasStopped; writes += 1) {
      const pair = await createUsedPair();
      const device = pair[kind];
      device.writesLeft = writes;
      const wasConfirmed = await ACTIONS[name](pair, backup).then(
        () => true,
        () => false,
      );
      await pair.setConnected(false);
      wasStopped = device.writesLeft === 0;
      device.writesLeft = Infinity;
      await device.launch();
      await expectWhole(device);
      expect(await device.db.setAside.count()).toBe(0);
      expect(await pair.phone.sessionIds()).toEqual(
        expect.arrayContaining(before.ids.filter((id) => after.ids.includes(id))),
      );

      await pair.setConnected(true);
      if (!wasConfirmed) await ACTIONS[name](pair, backup);
      expect(await pair.shared()).toEqual(after);
    }
  });

  it('of a rebuild that meets an unreadable value hides no other session', async () => {
    for (let writes = 0; writes < 9; writes += 1) {
      const { phone, setConnected } = await createUsedPair();
      await setConnected(false);
      await phone.disk.multiRemove(['index']);
      await phone.disk.setItem(FEBRUARY_KEY, '[{');
      phone.writesLeft = writes;
      await phone.launch().catch(() => {});
      phone.writesLeft = Infinity;
      await phone.launch();
      expect(await phone.sessionIds()).toEqual(['january', 'march']);
      await expectWhole(phone);
    }
  });
});

describe('a failed write', () => {
  it('is retried once', async () => {
    const { watch, shared } = await createPair();
    jest.spyOn(watch.disk, 'setItem').mockRejectedValueOnce(new Error('Busy'));
    await watch.db.sessions.save(late);
    expect((await shared()).ids).toEqual(['late']);
  });

  it('on a full disk rejects, while the history still opens and can be backed up', async () => {
    const { phone, shared } = await createUsedPair();
    const [before, backup] = [await phone.contents(), await phone.backUp()];
    await phone.disk.multiRemove(['index', 'totals']);
    phone.writesLeft = 0;
    await phone.launch();
    await expect(phone.db.sessions.save(late)).rejects.toThrow('The disk is full.');
    await expect(phone.db.settings.update({ theme: 'dark' })).rejects.toThrow('The disk is full.');
    expect([await phone.contents(), await phone.backUp()]).toEqual([before, backup]);

    phone.writesLeft = Infinity;
    await phone.db.sessions.save(late);
    expect((await shared()).ids).toContain('late');
  });

  it('is made again even though the store reads back the unsaved value, as on iOS', async () => {
    const { phone, setConnected } = await createPair();
    await setConnected(false);
    for (const record of history(600).filter((_, index) => index % 20 === 0))
      await phone.db.sessions.save(record);
    const oldest = sessionRecord('oldest', START_MS - 199 * DAY_MS);
    const { disk } = phone;
    const unsaved = new Map<string, string>();
    phone.disk = {
      ...disk,
      getItem: async (key) => unsaved.get(key) ?? disk.getItem(key),
      setItem: async (key, value) => {
        if (!key.startsWith('records/')) return disk.setItem(key, value);
        unsaved.set(key, value);
        throw new Error('Failed to write value.');
      },
    };
    await expect(phone.db.sessions.save(oldest)).rejects.toThrow('Failed');
    await phone.backUp();
    phone.disk.setItem = disk.setItem;
    await phone.db.sessions.save(oldest);
    phone.disk = disk;
    await phone.launch();
    expect(await phone.sessionIds()).toContain('oldest');
  });
});

describe('an unreadable value', () => {
  it.each([
    'format',
    'link',
    'index',
    'totals',
    'journal',
    'records/settings',
    'records/patterns',
    'records/2027-03.3',
    FEBRUARY_KEY,
  ])('at %s is set aside and reported, and the watch makes up any loss', async (key) => {
    const { phone, setConnected, shared } = await createUsedPair();
    const before = await shared();
    await phone.db.journal.put(journalEntry('open', START_MS));
    await setConnected(false);
    const spoiled = `${await phone.disk.getItem(key)}?`;
    await phone.disk.setItem(key, spoiled);

    await phone.launch();
    await phone.db.journal.list();
    await phone.db.sessions.totals();
    await expectWhole(phone);
    expect(await phone.sessionIds()).toHaveLength(key.includes('2027') ? 2 : 3);
    expect(await phone.db.setAside.count()).toBe(1);
    expect(Object.values(await dump(phone.disk))).toContain(spoiled);

    await setConnected(true);
    expect(await shared()).toEqual(before);
  });

  it('is made up at once if the link is up', async () => {
    const { phone, shared } = await createUsedPair();
    await phone.disk.setItem(FEBRUARY_KEY, '[{"change":7}]');
    await phone.launch();
    await phone.db.sessions.inMonth('2027-02');
    await idle();
    expect((await shared()).ids).toContain('february');
  });
});

it('leaves a store of a newer format untouched', async () => {
  const { phone } = await createUsedPair();
  await phone.disk.setItem('format', '2');
  await phone.disk.setItem('link', '"another shape"');
  const before = await dump(phone.disk);
  await expect(phone.launch()).rejects.toBeInstanceOf(NewerStoreError);
  expect(await dump(phone.disk)).toEqual(before);
});
