import { dump, idle } from '../../helpers/db/device';
import { createPair, createUsedPair } from '../../helpers/db/pair';
import { DAY_MS, history, pickedFile, sessionRecord, START_MS } from '../../helpers/db/records';

const reversedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

describe('a restore', () => {
  it.each<[string, (text: string) => string]>([
    ['as written', (text) => text],
    ['with times in another zone', (text) => text.replaceAll('T12:00:00.000Z', ' 17:30:00+05:30')],
    ['with a BOM and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    [
      'indented, with its keys in another order',
      (text) => JSON.stringify(JSON.parse(text), reversedKeys, '\t'),
    ],
    [
      'with all but ASCII escaped',
      (text) => text.replace('é', '\\u00e9').replaceAll('🌙', '\\ud83c\\udf19'),
    ],
  ])('brings all data to new devices from a backup %s', async (_name, resave) => {
    const [old, fresh] = [await createUsedPair(), await createPair()];
    const result = await fresh.phone.restore(resave(await old.phone.backUp()));
    expect(result).toEqual({ isRestored: true, sessionsAdded: 3 });
    expect(await fresh.shared()).toEqual(await old.shared());
  });

  it('changes nothing the second time', async () => {
    const [backup, { phone }] = [await (await createUsedPair()).phone.backUp(), await createPair()];
    await phone.restore(backup);
    await idle();
    const before = await dump(phone.disk);
    expect(await phone.restore(backup)).toMatchObject({ sessionsAdded: 0 });
    expect(await dump(phone.disk)).toEqual(before);
  });

  it('undoes no later deletion, rating or setting, and keeps later sessions', async () => {
    const { phone, shared } = await createUsedPair();
    const [{ sessions }, backup] = [await shared(), await phone.backUp()];
    await phone.db.sessions.remove(sessions[0]);
    await phone.db.sessions.rate(sessions[1], 2);
    await phone.db.sessions.save(sessionRecord('later'));
    await phone.db.settings.update({ bedtimeStart: '20:00' });
    const before = await shared();
    await phone.restore(backup);
    expect(await shared()).toEqual(before);
  });

  it('leaves a session that was deleted singly deleted, even after Delete all', async () => {
    const { phone, shared } = await createUsedPair();
    const [{ sessions }, backup] = [await shared(), await phone.backUp()];
    await phone.db.sessions.remove(sessions[0]);
    await phone.db.deleteAll();
    const emptyBackup = await phone.backUp();
    await phone.restore(backup);
    await phone.restore(emptyBackup);
    expect((await shared()).ids).toEqual(['february', 'march']);
  });

  it('carries a deletion to a watch that still has the session', async () => {
    const [old, { phone, watch, shared }] = [await createUsedPair(), await createPair()];
    await watch.db.sessions.save(sessionRecord('deleted', START_MS - 2 * DAY_MS));
    await phone.restore(await old.phone.backUp());
    expect((await shared()).ids).toEqual(['january', 'february', 'march']);
  });

  it.each<[string, string, (text: string) => string]>([
    ['a blank file', 'empty', () => '\uFEFF \r\n'],
    ['a CSV', 'foreign', () => 'date,time\r\n'],
    ['the JSON of another app', 'foreign', () => '{"version":9,"records":[1]}'],
    [
      'a later format',
      'newer',
      (text) => text.replace('"version":1', '"version":2').replaceAll('shard', 'part'),
    ],
    ['one impossible value', 'damaged', (text) => text.replace('"calmRating":4', '"calmRating":9')],
    ['a missing record', 'damaged', (text) => text.replace(/\n.*/, '')],
    ['broken syntax', 'damaged', (text) => text.replace('"samples":', '"samples";')],
    ['two backups in one file', 'damaged', (text) => text + text],
  ])('refuses %s as %s, and changes nothing', async (_name, cause, spoil) => {
    const [old, { phone }] = [await createUsedPair(), await createPair()];
    const before = await dump(phone.disk);
    expect(await phone.restore(spoil(await old.phone.backUp()))).toEqual({
      isRestored: false,
      cause,
    });
    expect(await dump(phone.disk)).toEqual(before);
  });

  it('calls a file cut off wherever it was cut', async () => {
    const { phone } = await createUsedPair();
    const backup = (await phone.backUp()).trim();
    for (let length = 1; length < backup.length; length += 1) {
      expect(await phone.restore(backup.slice(0, length))).toEqual({
        isRestored: false,
        cause: 'cutOff',
      });
    }
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const file = { ...pickedFile(''), sizeBytes: 100_000_001, text: jest.fn() };
    const { transfer } = (await createPair()).phone.db;
    expect(await transfer.restore(file, () => {})).toEqual({
      isRestored: false,
      cause: 'tooLarge',
    });
    expect(file.text).not.toHaveBeenCalled();
  });
});

describe('an export', () => {
  it('lists every session once, and reports rising progress between turns of the screen', async () => {
    const { phone, time } = await createPair();
    const records = history(400);
    for (const record of records) await phone.db.sessions.save(record);
    await phone.launch();
    const { getItem } = phone.disk;
    phone.disk.getItem = (key) => {
      time.tick(10);
      return getItem(key);
    };

    const fractions: number[] = [];
    const { name, parts } = await phone.db.transfer.exportCsv((fraction) => {
      fractions.push(fraction);
      setImmediate(() => time.tick(0));
    });
    expect(name).toBe('lulltap-sessions-2027-03-31.csv');
    expect(parts.join('').match(/s+\d+(?=\r\n)/g)).toEqual(
      records.map(({ session }) => session.id),
    );
    expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1]);
    expect(fractions.length).toBeGreaterThan(3);
  });
});
