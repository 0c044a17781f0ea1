import fc from 'fast-check';

import { readMessage } from '@src/db/schemas/message';

import { dump, idle, type Device } from '../../helpers/db/device';
import { createPair, createUsedPair } from '../../helpers/db/pair';

fc.configureGlobal({ seed: 1, numRuns: 400 });

const TOKEN = /"(?:[^"\\]|\\.)*"|[-\d.]+|true|false|null/g;
const AWKWARD = [
  '1e999',
  '-1',
  '2147483647',
  '8640000000000000',
  '""',
  '"__proto__"',
  '"constructor"',
  '"2027-02-30"',
  '"cleared"',
  '"settings"',
];

/** The text with one of its keys or values replaced, or with a stretch of it overwritten. */
const mutationsOf = (text: string) => {
  const spans = [...text.matchAll(TOKEN)].map(({ index, 0: token }) => [index, token.length]);
  return fc
    .oneof(
      fc.tuple(fc.constantFrom(...spans), fc.constantFrom(...AWKWARD)),
      fc.tuple(fc.constantFrom(...spans), fc.json()),
      fc.tuple(fc.tuple(fc.nat(text.length), fc.nat(20)), fc.string({ unit: 'binary' })),
    )
    .map(([[start, length], other]) => text.slice(0, start) + other + text.slice(start + length));
};

const expectReadable = async (device: Device) => {
  await device.launch();
  await device.contents();
  expect(await device.restore(await device.backUp())).toMatchObject({ isRestored: true });
  expect(await device.db.setAside.count()).toBe(0);
};

const messageWith = async (id: string) =>
  JSON.parse((await createUsedPair()).watch.sent.find((text) => text.includes(`"${id}"`)) ?? '');

describe('the message reader', () => {
  it('refuses a mangled message without a trace, or leaves a readable store', async () => {
    const used = await createUsedPair();
    await used.phone.db.deleteAll();
    await idle();
    const mangled = fc.constantFrom(...used.phone.sent, ...used.watch.sent).chain(mutationsOf);
    await fc.assert(
      fc.asyncProperty(mangled, fc.boolean(), async (text, isToPhone) => {
        const { phone, watch } = await createPair();
        const [sender, receiver] = isToPhone ? [watch, phone] : [phone, watch];
        const before = await dump(receiver.disk);
        await sender.channel.send(text);
        await idle();
        if (readMessage(text)) await expectReadable(receiver);
        else expect(await dump(receiver.disk)).toEqual(before);
      }),
    );
  });

  it('neither applies nor acknowledges a message of a newer format', async () => {
    const { phone, watch } = await createPair();
    phone.sent = [];
    await watch.channel.send(JSON.stringify({ ...(await messageWith('march')), format: 2 }));
    expect(await phone.sessionIds()).toEqual([]);
    expect(phone.sent).toEqual([]);
  });

  it('keeps the sound changes that travel with a malformed one', async () => {
    const message = await messageWith('march');
    const misplaced = { ...message.changes[0], shard: '2020-01.0' };
    expect(
      readMessage(JSON.stringify({ ...message, changes: [misplaced, ...message.changes] })),
    ).toEqual(message);
  });

  it.each(['__proto__', 'constructor', 'lastSyncAt', 'bedtimeOn'])(
    'refuses text as the setting %s',
    async (id) => {
      const message = await messageWith('march');
      const change = {
        ...message.changes[0],
        shard: 'settings',
        type: 'settings',
        id,
        payload: 'x',
      };
      expect(readMessage(JSON.stringify({ ...message, changes: [change] }))).toBeNull();
    },
  );
});

describe('the backup reader', () => {
  it('refuses a mangled file without a trace, or leaves both stores readable', async () => {
    const backup = await (await createUsedPair()).phone.backUp();
    await fc.assert(
      fc.asyncProperty(mutationsOf(backup), async (text) => {
        const { phone, shared } = await createPair();
        const before = await dump(phone.disk);
        const { isRestored } = await phone.restore(text);
        await shared();
        if (isRestored) await expectReadable(phone);
        else expect(await dump(phone.disk)).toEqual(before);
      }),
    );
  });
});
