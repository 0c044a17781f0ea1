import { ok } from 'node:assert';

import type { DeviceKind } from '@src/core/session/session';

import { MAX_DELAY_MS } from './lossyLink';

/** What a device shows: each session's rating, each pattern's name and each changed setting. */
export type View = Map<string, unknown>;

type Verdict = 'yes' | 'no' | 'maybe';

interface Fact {
  /** Leaving a single deletion aside. */
  isThere: Verdict;
  isDeleted: Verdict;
  wasEverDeleted: boolean;
  wasEverCleared: boolean;
  /** The values that it may end with: the agreed one, each device's latest, and others in doubt. */
  values: Map<unknown, unknown>;
  everyValue: Set<unknown>;
  touchedMs: number;
  /** The devices that may be alone in knowing what last happened to it. */
  carriers: Set<DeviceKind>;
}

/**
 * What the user is owed, from their actions in true time and what their screens showed. It knows
 * nothing of stamps, generations or messages. "Maybe" is left only where an install was wiped with
 * news on it, or where a delay hides whether something came before a press of Delete all.
 */
export const createOracle = (nowMs: () => number) => {
  const facts = new Map<string, Fact>();
  // All three are since the devices last agreed.
  const wiped = new Set<DeviceKind>();
  let wipedMs = -Infinity;
  let wasPressed = false;
  let phoneInstall = 0;

  const touch = (key: string, device: DeviceKind): Fact => {
    const fact: Fact = facts.get(key) ?? {
      isThere: 'no',
      isDeleted: 'no',
      wasEverDeleted: false,
      wasEverCleared: false,
      values: new Map(),
      everyValue: new Set(),
      touchedMs: 0,
      carriers: new Set(),
    };
    facts.set(key, fact);
    fact.touchedMs = nowMs();
    fact.carriers.add(device);
    return fact;
  };

  const setValue = (key: string, value: unknown, device: DeviceKind): Fact => {
    const fact = touch(key, device);
    if (!wiped.has(device)) fact.values.delete('agreed');
    fact.values.set(device, value);
    fact.everyValue.add(value);
    return fact;
  };

  return {
    wrote: (key: string, value: unknown, device: DeviceKind) => {
      const fact = setValue(key, value, device);
      const mayMeetClear =
        device === 'watch' && fact.wasEverCleared && (wasPressed || wiped.size > 0);
      fact.isThere = mayMeetClear ? 'maybe' : 'yes';
    },
    rated: (key: string, value: unknown, device: DeviceKind) => {
      const fact = setValue(key, value, device);
      if (device === 'phone' && fact.isThere === 'no') fact.isThere = 'maybe';
    },
    deleted: (key: string) => {
      Object.assign(touch(key, 'phone'), { isDeleted: 'yes', wasEverDeleted: true });
    },
    deletedAll: (phoneView: View) => {
      for (const [key, fact] of facts) {
        const isListed = phoneView.has(key) && wiped.size === 0 && !wasPressed;
        const isClearlyBefore =
          nowMs() - Math.max(fact.touchedMs, wipedMs + MAX_DELAY_MS) > MAX_DELAY_MS;
        const isGone = fact.isThere === 'no' && fact.carriers.size === 0;
        fact.isThere = isListed || isClearlyBefore || isGone ? 'no' : 'maybe';
        if (isListed) fact.values.clear();
        fact.wasEverCleared = true;
        fact.carriers.add('phone').add(isListed ? 'phone' : 'watch');
      }
      wasPressed = true;
    },
    /** Returns what to call when that backup is restored. */
    backedUp: (phoneView: View) => {
      const install = phoneInstall;
      const deletedKeys = [...facts].filter(([, fact]) => fact.wasEverDeleted).map(([key]) => key);
      return (viewBefore: View) => {
        for (const [key, value] of phoneView) {
          const fact = touch(key, 'phone');
          const isOutdated =
            install === phoneInstall && !fact.wasEverCleared && viewBefore.has(key);
          if (!isOutdated) fact.values.set(Symbol(), value);
          fact.isThere = 'yes';
        }
        for (const key of deletedKeys.filter((other) => !phoneView.has(other))) {
          if (facts.get(key)?.isDeleted === 'no') touch(key, 'phone').isDeleted = 'maybe';
        }
      };
    },
    reinstalled: (device: DeviceKind, otherView: View) => {
      wiped.add(device);
      wipedMs = nowMs();
      if (device === 'phone') phoneInstall += 1;
      for (const [key, fact] of facts) {
        if (wiped.size === 1 && !fact.carriers.has(device)) continue;
        fact.isThere = otherView.has(key) && !fact.wasEverCleared ? 'yes' : 'maybe';
        if (fact.wasEverDeleted) fact.isDeleted = 'maybe';
        for (const value of fact.everyValue) fact.values.set(Symbol(), value);
      }
    },
    /** Throws if the view that both devices agree on is not what the user is owed. */
    judge: (view: View) => {
      const counts = { certain: 0, inDoubt: 0 };
      for (const key of view.keys()) ok(facts.has(key), `${key} came from nowhere`);
      for (const [key, fact] of facts) {
        const mustStay = fact.isThere === 'yes' && fact.isDeleted === 'no';
        const mustGo = fact.isThere === 'no' || fact.isDeleted === 'yes';
        counts[mustStay || mustGo ? 'certain' : 'inDoubt'] += 1;
        if (view.has(key)) {
          ok(!mustGo, `${key} is back from the dead`);
          ok([...fact.values.values()].includes(view.get(key)), `${key} lost an edit`);
          fact.isDeleted = 'no';
        } else {
          ok(!mustStay, `${key} was lost`);
        }
        fact.isThere = view.has(key) ? 'yes' : 'no';
        fact.values = new Map(view.has(key) ? [['agreed', view.get(key)]] : []);
        fact.carriers.clear();
      }
      wiped.clear();
      wipedMs = -Infinity;
      wasPressed = false;
      return counts;
    },
  };
};
