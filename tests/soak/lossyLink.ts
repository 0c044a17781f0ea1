import type { SyncChannel } from '@src/core/ports/syncChannel';

import { createMemoryLink } from '../../dev/standIns/memoryLink';
import { idle, type World } from '../helpers/db/device';
import { HOUR_MS } from '../helpers/db/records';
import type { Random } from './random';

export const MAX_DELAY_MS = HOUR_MS;

interface Parcel {
  sentMs: number;
  arrive: () => Promise<void>;
}

/** A link whose messages wait in a pool, from which they arrive in any order, twice or never. */
export const createLossyLink = ({ time }: World, random: Random) => {
  const state = createMemoryLink();
  const wire = createMemoryLink();
  let pool: Parcel[] = [];

  const channel = (side: 'phone' | 'watch'): SyncChannel => ({
    ...state[side],
    onMessage: wire[side].onMessage,
    send: async (text) => {
      if ((await state[side].linkState()) !== 'connected') throw new Error('The link is down.');
      pool.push({ sentMs: time.now, arrive: () => wire[side].send(text) });
    },
  });

  const expire = () => {
    pool = pool.filter(({ sentMs }) => time.now - sentMs <= MAX_DELAY_MS);
  };

  return {
    phone: channel('phone'),
    watch: channel('watch'),
    setConnected: state.setConnected,
    deliverSome: async () => {
      expire();
      for (let left = random.between(1, 12); left > 0 && pool.length > 0; left -= 1) {
        const parcel = random.pick(pool);
        const isDoubled = random.chance(20);
        if (!isDoubled) pool = pool.filter((other) => other !== parcel);
        const isDropped = random.chance(20);
        if (!isDropped) await parcel.arrive().then(idle);
      }
    },
    /** Delivers until both sides fall silent. Copies of some messages stay behind, to arrive late. */
    deliverAll: async () => {
      expire();
      const delivered: Parcel[] = [];
      for (let parcel = pool.shift(); parcel; parcel = pool.shift()) {
        if (delivered.push(parcel) > 5000) throw new Error('The devices never fall silent.');
        await parcel.arrive().then(idle);
      }
      pool = delivered.filter(() => random.chance(15));
    },
  };
};
