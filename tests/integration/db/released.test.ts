import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createPair } from '../../helpers/db/pair';

// Users hold files like these. A new format adds files of its own, and never changes them.
const released = (name: string) =>
  readFileSync(join(__dirname, '../../fixtures/released', name), 'utf8');

const CONTENTS = {
  sessions: [
    { id: 'january', localDate: '2027-01-20', activeSeconds: 79, hrDelta: -8, calmRating: 4 },
    { id: 'february', customPattern: { name: 'Maré "baixa" 🌙' } },
    { id: 'march', startedAt: '2027-03-31T11:00:00.000Z' },
  ],
  samples: Array(3).fill(expect.arrayContaining([{ t: 31.3, bpm: 64 }])),
  totals: { sessionCount: 3 },
  patterns: [{ id: 'own', defaultCycles: 10 }],
  settings: { bedtimeStart: '22:30' },
};

it('opens a store of format 1, and sends what it had waiting', async () => {
  const { phone, setConnected, shared } = await createPair();
  await setConnected(false);
  for (const [key, value] of Object.entries<string>(JSON.parse(released('phone-store-1.json')))) {
    await phone.disk.setItem(key, value);
  }
  await phone.launch();
  expect(await phone.contents()).toMatchObject(CONTENTS);
  expect(await phone.db.journal.list()).toMatchObject([{ session: { id: 'open' } }]);
  expect(await phone.db.sync.status()).toMatchObject({ waitingCount: 6, isClearWaiting: true });
  expect(await phone.db.setAside.count()).toBe(0);
  await setConnected(true);
  expect(await shared()).toMatchObject(CONTENTS);
});

it('restores a backup of version 1, with its tombstone', async () => {
  const { phone, shared } = await createPair();
  await phone.restore(released('backup-1.json'));
  expect(await shared()).toMatchObject(CONTENTS);
  expect(await phone.backUp()).toContain('"id":"deleted","type":"session_delete"');
});
