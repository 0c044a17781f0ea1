import { addToTotals, NO_TOTALS } from '@src/core/insights/totals';
import { DRIFT_OFF } from '@src/core/patterns/driftOff';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';

import { dump } from '../../helpers/db/device';
import { createPair } from '../../helpers/db/pair';
import { DAY_MS, history, journalEntry, sessionRecord, START_MS } from '../../helpers/db/records';

const record = sessionRecord('a');

describe('sessions', () => {
  it('are there after a restart, earliest first, in the month of their local date', async () => {
    const { phone } = await createPair();
    const evening = sessionRecord('b', Date.parse('2027-04-01T05:00:00Z'));
    evening.session.localDate = '2027-03-31';
    await Promise.all([evening, record].map(phone.db.sessions.save));
    await phone.launch();
    expect(await phone.db.sessions.months()).toEqual(['2027-03']);
    expect(await phone.db.sessions.inMonth('2027-03')).toEqual([record.session, evening.session]);
    expect(await phone.db.sessions.get(record.session)).toEqual(record);
  });

  it('keep their rating when saved again', async () => {
    const { sessions } = (await createPair()).watch.db;
    await sessions.save(record);
    await sessions.rate(record.session, 4);
    await sessions.save(record);
    expect(await sessions.inMonth('2027-03')).toMatchObject([{ calmRating: 4 }]);
  });

  it('leave no heart data on either device once deleted, and cannot be saved again', async () => {
    const { phone, watch, shared } = await createPair();
    await watch.db.sessions.save(record);
    await phone.db.sessions.remove(record.session);
    await watch.db.sessions.save(record);
    expect((await shared()).ids).toEqual([]);
    expect(JSON.stringify([await dump(phone.disk), await dump(watch.disk)])).not.toMatch(
      /hrStart|samples/,
    );
  });

  it('refuse content that could not be read back, and keep the rest', async () => {
    const { phone } = await createPair();
    await phone.db.sessions.save(record);
    const broken = { ...sessionRecord('b'), samples: [{ t: NaN, bpm: 70 }] };
    await expect(phone.db.sessions.save(broken)).rejects.toThrow('samples');
    await phone.launch();
    expect(await phone.sessionIds()).toEqual(['a']);
  });
});

describe('totals', () => {
  it('read the same keys after two years as after one month', async () => {
    const keysRead = async (count: number) => {
      const { phone } = await createPair();
      for (const one of history(count)) await phone.db.sessions.save(one);
      await phone.db.settings.update({ theme: 'dark' });
      await phone.contents();
      await phone.db.settings.update({ theme: 'light' });
      await phone.launch();
      const reads = jest.spyOn(phone.disk, 'getItem');
      expect((await phone.db.sessions.totals()).sessionCount).toBe(count);
      return reads.mock.calls.flat();
    };
    expect(await keysRead(2200)).toEqual(await keysRead(90));
  });

  it.each([true, false])(
    'follow changes to earlier months (restarting: %s)',
    async (isRestarting) => {
      const { phone } = await createPair();
      const [january, february, march] = [70, 40, 1].map((days) =>
        sessionRecord(`d${days}`, START_MS - days * DAY_MS),
      );
      for (const step of [
        () => phone.db.sessions.save(january),
        () => phone.db.sessions.save(march),
        () => phone.db.sessions.save(february),
        () => phone.db.sessions.rate(january.session, 5),
        () => phone.db.sessions.remove(march.session),
        () => phone.db.sessions.rate(february.session, 2),
        () => phone.db.sessions.save(record),
        () => phone.db.sessions.remove(january.session),
      ]) {
        await step();
        if (isRestarting) await phone.launch();
        const { totals, sessions } = await phone.contents();
        expect(totals).toEqual(addToTotals(NO_TOTALS, sessions));
      }
    },
  );
});

describe('settings', () => {
  it('stay the same object until a field changes', async () => {
    const { settings } = (await createPair()).phone.db;
    await settings.update({ theme: 'dark' });
    const before = settings.current();
    await settings.update({ theme: 'dark' });
    await expect(settings.update({ theme: 'light', bedtimeStart: '06:00' })).rejects.toThrow();
    expect(settings.current()).toBe(before);
    expect(before).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
  });
});

describe('the journal', () => {
  it('keeps the latest entry of each open session over a restart', async () => {
    const { watch } = await createPair();
    const entry = journalEntry('a', START_MS, DRIFT_OFF);
    await watch.db.journal.put({ ...entry, snapshot: { ...entry.snapshot, activeMs: 1 } });
    await watch.db.journal.put(journalEntry('b', START_MS));
    await watch.db.journal.put(entry);
    await watch.db.journal.remove('b');
    await watch.launch();
    expect(await watch.db.journal.list()).toEqual([entry]);
  });
});
