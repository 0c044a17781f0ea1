import { NO_FIGURES } from '@src/core/health/figures';
import { NO_TOTALS } from '@src/core/insights/totals';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';

import { dump, idle } from '../../helpers/db/device';
import { createPair, createUsedPair } from '../../helpers/db/pair';
import { DAY_MS, journalEntry, MINUTE_MS, sessionRecord, START_MS } from '../../helpers/db/records';

describe('Delete all', () => {
  it('leaves no content on either disk, and tells both apps', async () => {
    const { phone, watch, shared } = await createUsedPair();
    await phone.db.sync.sendFigures({ ...NO_FIGURES, readAtMs: START_MS });
    const cleared: string[] = [];
    for (const { db, disk, kind } of [phone, watch]) {
      await db.journal.put(journalEntry(`open-${kind}`, START_MS));
      await disk.setItem('aside/journal/1', 'unreadable');
      db.subscribe((topic) => topic === 'cleared' && cleared.push(kind));
    }
    await phone.db.deleteAll();
    expect(await shared()).toMatchObject({
      ids: [],
      patterns: [],
      settings: DEFAULT_SETTINGS,
      totals: NO_TOTALS,
    });
    expect(cleared).toEqual(['phone', 'watch']);
    expect(JSON.stringify([await dump(phone.disk), await dump(watch.disk)])).not.toMatch(
      /payload|snapshot|hrvMs|unreadable|latestChanges/,
    );
  });

  it.each([0, DAY_MS, -DAY_MS])(
    'parts unsynced sessions at the press, with the watch %d ms ahead',
    async (skewMs) => {
      const { phone, watch, wait, setConnected, shared } = await createPair(skewMs);
      await setConnected(false);
      await watch.db.sessions.save(sessionRecord('before', watch.nowMs()));
      await wait(1000);
      await phone.db.deleteAll();
      await wait(1000);
      await watch.db.sessions.save(sessionRecord('after', watch.nowMs()));
      await wait(3 * DAY_MS);
      await phone.launch();
      expect((await phone.db.sync.status()).isClearWaiting).toBe(true);
      await setConnected(true);
      expect((await shared()).ids).toEqual(['after']);
      expect((await phone.db.sync.status()).isClearWaiting).toBe(false);
    },
  );

  it('drops a running session that began before the press, and keeps one that began after', async () => {
    const { phone, watch, wait, setConnected, shared } = await createPair();
    const starts = Object.entries({ before: START_MS - 1000, after: START_MS + 1000 });
    const journalBoth = () =>
      Promise.all(starts.map(([id, ms]) => watch.db.journal.put(journalEntry(id, ms))));
    await setConnected(false);
    await phone.db.deleteAll();
    await wait(MINUTE_MS);
    await journalBoth();
    await setConnected(true);
    await journalBoth();
    expect(await watch.db.journal.list()).toMatchObject([{ session: { id: 'after' } }]);
    for (const [id, ms] of starts) await watch.db.sessions.save(sessionRecord(id, ms));
    expect((await shared()).ids).toEqual(['after']);
  });

  it('gives way to a restore made while the link was down, even if every message comes again', async () => {
    const { phone, wait, setConnected, shared } = await createUsedPair();
    const [before, backup] = [await shared(), await phone.backUp()];
    await setConnected(false);
    await phone.db.deleteAll();
    await wait(MINUTE_MS);
    await phone.restore(backup);
    await setConnected(true);
    expect(await shared()).toEqual(before);
    for (const text of [...phone.sent].reverse()) await phone.channel.send(text);
    expect(await shared()).toEqual(before);
  });

  it('on an old phone takes nothing that a new phone has restored or set', async () => {
    const { phone, setConnected, shared } = await createUsedPair();
    const [{ sessions }, backup] = [await shared(), await phone.backUp()];
    await phone.db.deleteAll();
    await setConnected(false);
    await phone.reinstall();
    await phone.db.settings.update({ bedtimeStart: '23:15' });
    await phone.restore(backup);
    await setConnected(true);
    expect(await shared()).toMatchObject({ sessions, settings: { bedtimeStart: '23:15' } });
  });

  it('on an old phone is not undone by a late message that reaches the new one', async () => {
    const { phone, watch, setConnected, shared } = await createUsedPair();
    const [{ sessions }, backup] = [await shared(), await phone.backUp()];
    watch.sent = [];
    await watch.db.sessions.rate(sessions[1], 1);
    await idle();
    const [rating] = watch.sent;
    await phone.db.deleteAll();
    await setConnected(false);
    watch.stop();
    await phone.reinstall();
    await phone.restore(backup);
    await setConnected(true);
    await watch.channel.send(rating);
    await watch.launch();
    expect((await shared()).sessions).toEqual(sessions);
  });

  it('on a new phone also clears what only the watch still holds', async () => {
    const { phone, setConnected, shared } = await createUsedPair();
    await setConnected(false);
    await phone.reinstall();
    await phone.db.deleteAll();
    await setConnected(true);
    expect(await shared()).toMatchObject({ ids: [], patterns: [], settings: DEFAULT_SETTINGS });
  });

  it('once cut short, is finished before the next session is saved', async () => {
    const { phone, shared } = await createUsedPair();
    phone.writesLeft = 4;
    await expect(phone.db.deleteAll()).rejects.toThrow('full');
    await idle();
    phone.writesLeft = Infinity;
    await phone.db.sessions.save(sessionRecord('next', phone.nowMs()));
    await phone.launch();
    expect((await shared()).ids).toEqual(['next']);
  });
});
