import { NO_FIGURES } from '@src/core/health/figures';

import { dump, idle, type Device } from '../../helpers/db/device';
import { createPair } from '../../helpers/db/pair';
import { DAY_MS, history, ownPattern, sessionRecord, START_MS } from '../../helpers/db/records';

const record = sessionRecord('a');
const changesSentBy = ({ sent }: Device) => sent.flatMap((text) => JSON.parse(text).changes ?? []);

describe('the outbox', () => {
  it('waits over a restart with no timer, and empties when the link returns', async () => {
    const { phone, watch, time, setConnected, shared } = await createPair();
    await setConnected(false);
    await watch.db.sessions.save(record);
    await watch.launch();
    expect(await watch.db.sync.status()).toMatchObject({ link: 'unreachable', waitingCount: 1 });
    expect(time.countTimers()).toBe(0);

    const heard = jest.fn();
    phone.db.subscribe((topic) => heard(topic));
    time.tick(1000);
    await setConnected(true);
    expect((await shared()).samples).toEqual([record.samples]);
    expect(heard).toHaveBeenCalledWith('sessions');
    expect(await watch.db.sync.status()).toMatchObject({
      waitingCount: 0,
      lastSyncAt: '2027-03-31T12:00:01.000Z',
    });
    expect(time.countTimers()).toBe(0);
  });

  it('retries after 5, 10 and 20 s with the same stamp, and stops when the link drops', async () => {
    const { phone, watch, time, wait, setConnected } = await createPair();
    phone.stop();
    await watch.db.sessions.save(record);
    const counts = [];
    for (const ms of [4999, 1, 9999, 1, 19_999, 1]) {
      await wait(ms);
      counts.push(changesSentBy(watch).length);
    }
    expect(counts).toEqual([1, 2, 2, 3, 3, 4]);
    expect(new Set(changesSentBy(watch).map(({ sentAt }) => sentAt))).toEqual(new Set([START_MS]));
    await setConnected(false);
    expect(time.countTimers()).toBe(0);
  });

  it('lets no change that is never acknowledged block another', async () => {
    const { phone, watch, wait, setConnected } = await createPair();
    const { send } = watch.channel;
    watch.channel.send = async (text) => (text.includes('stuck') ? undefined : send(text));
    await setConnected(false);
    for (let age = 2; age < 9; age += 1) {
      await watch.db.sessions.save(sessionRecord(`stuck${age}`, START_MS - age * 40 * DAY_MS));
    }
    await watch.db.sessions.save(sessionRecord('free', START_MS - 40 * DAY_MS));
    await setConnected(true);
    await wait(5000);
    expect(await phone.sessionIds()).toEqual(['free']);
    expect((await watch.db.sync.status()).waitingCount).toBe(7);
  });

  it('sends nothing and sets no timer during a session, but saves what arrives', async () => {
    const { phone, watch, time, shared } = await createPair();
    const release = watch.db.sync.hold();
    watch.sent = [];
    await watch.db.sessions.save(record);
    await watch.db.sync.syncNow();
    expect(time.countTimers()).toBe(0);
    await phone.db.settings.update({ guidance: 'fading' });
    expect((await watch.contents()).settings.guidance).toBe('fading');
    expect(watch.sent).toEqual([]);
    release();
    expect((await shared()).ids).toEqual(['a']);
    expect((await phone.db.sync.status()).waitingCount).toBe(0);
  });

  it('gets no acknowledgement for what the peer could not save', async () => {
    const { phone, watch, wait, shared } = await createPair();
    phone.writesLeft = 2;
    await watch.db.sessions.save(record);
    await idle();
    expect((await watch.db.sync.status()).waitingCount).toBe(1);
    phone.writesLeft = Infinity;
    await wait(5000);
    expect((await shared()).ids).toEqual(['a']);
  });

  it('keeps syncing for the screen after a background task has let go', async () => {
    const { watch, shared } = await createPair();
    const stopTask = watch.db.sync.start();
    stopTask();
    stopTask();
    await watch.db.sessions.save(record);
    expect((await shared()).ids).toEqual(['a']);
  });

  it('fits the largest possible sessions in messages under 48 KB', async () => {
    const { watch, setConnected, shared } = await createPair();
    await setConnected(false);
    const samples = Array(721).fill({ t: 0.0000012345678901234567, bpm: 100.12345678901234 });
    for (const id of ['a', 'b']) {
      const pattern = ownPattern('p'.repeat(64), '\u0001'.repeat(400));
      await watch.db.sessions.save({ ...sessionRecord(id.repeat(64), START_MS, pattern), samples });
    }
    await setConnected(true);
    expect((await shared()).ids).toHaveLength(2);
    expect(Math.max(...watch.sent.map((text) => Buffer.byteLength(text)))).toBeLessThan(48_000);
  });
});

describe('edits on both devices', () => {
  it('let a deletion win over a later rating', async () => {
    const { phone, watch, setConnected, shared } = await createPair(DAY_MS);
    await watch.db.sessions.save(record);
    await setConnected(false);
    await phone.db.sessions.remove(record.session);
    await watch.db.sessions.rate(record.session, 5);
    await setConnected(true);
    expect((await shared()).ids).toEqual([]);
  });

  it('merge settings by field, and let a slow clock replace what it has seen', async () => {
    const { phone, watch, setConnected, shared } = await createPair(DAY_MS);
    await watch.db.settings.update({ tapStrength: 'soft' });
    await setConnected(false);
    await phone.db.settings.update({ tapStrength: 'strong' });
    await watch.db.settings.update({ wasLessonOffered: true });
    await setConnected(true);
    expect((await shared()).settings).toMatchObject({
      tapStrength: 'strong',
      wasLessonOffered: true,
    });
  });

  it('leave past sessions alone when a pattern is edited or deleted', async () => {
    const { phone, watch, shared } = await createPair();
    await phone.db.patterns.save(ownPattern('p', 'First'));
    await watch.db.sessions.save(sessionRecord('a', START_MS, ownPattern('p', 'First')));
    await phone.db.patterns.save(ownPattern('p', 'Second'));
    expect((await shared()).patterns).toEqual([ownPattern('p', 'Second')]);
    await phone.db.patterns.remove('p');
    expect(await shared()).toMatchObject({
      patterns: [],
      sessions: [{ customPattern: { name: 'First' } }],
    });
  });
});

describe('a new install', () => {
  it.each(['phone', 'watch'] as const)(
    'of the %s gets everything, tombstones too, and gives its own',
    async (kind) => {
      const pair = await createPair();
      await pair.watch.db.sessions.save(record);
      await pair.watch.db.sessions.save(sessionRecord('b'));
      await pair.phone.db.sessions.remove(record.session);
      await pair.phone.db.settings.update({ bedtimeOn: false });
      await pair.setConnected(false);
      await pair[kind].reinstall();
      await pair[kind].db.sessions.save(sessionRecord('c'));
      await pair[kind].db.sessions.save(record);
      await pair.setConnected(true);
      expect(await pair.shared()).toMatchObject({
        ids: ['b', 'c'],
        settings: { bedtimeOn: false },
      });
    },
  );

  it('resumes its catch-up without being sent what it has acknowledged', async () => {
    const { phone, watch, setConnected, shared } = await createPair();
    for (const one of history(300)) await phone.db.sessions.save(one);
    await idle();
    watch.writesLeft = 25;
    await watch.reinstall();
    await setConnected(false);
    await phone.launch();
    const { waitingCount } = await phone.db.sync.status();
    expect(waitingCount).toBeGreaterThan(50);
    expect(waitingCount).toBeLessThan(250);

    phone.sent = [];
    watch.writesLeft = Infinity;
    await setConnected(true);
    expect(new Set(changesSentBy(phone).map(({ id }) => id)).size).toBe(waitingCount);
    expect((await shared()).ids).toHaveLength(300);
  });
});

describe('health figures', () => {
  it('reach the watch, and are neither stored nor queued on the phone', async () => {
    const { phone, watch, setConnected } = await createPair();
    const report = { ...NO_FIGURES, hrvMs: 41.5, readAtMs: START_MS };
    await phone.db.sync.sendFigures(report);
    await setConnected(false);
    await phone.db.sync.sendFigures({ ...report, hrvMs: 50 });
    expect(JSON.stringify(await dump(phone.disk))).not.toContain('hrvMs');
    await setConnected(true);
    expect(await watch.db.sync.peerFigures()).toEqual(report);
  });
});
