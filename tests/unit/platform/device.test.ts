import { randomFillSync } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';

import type { Calendar, Locale } from 'expo-localization';
import type { AppState, AppStateStatus, EmitterSubscription } from 'react-native';

import { createEmitter } from '@src/core/events/emitter';
import { createLifecycle } from '@src/platform/lifecycle';
import { readLocale } from '@src/platform/locale';
import { createNewId } from '@src/platform/newId';
import { createPrivacyRequests, PRIVACY_URL } from '@src/platform/privacyRequests';
import { createScreenLock } from '@src/platform/screenLock';

test('presence follows the app state until unsubscribed, and an unknown state is not active', () => {
  const changes = createEmitter<AppStateStatus>();
  const appState: Pick<AppState, 'currentState' | 'addEventListener'> = {
    currentState: 'unknown',
    addEventListener: (_type, listener) => ({ remove: changes.subscribe(listener) }),
  };
  const lifecycle = createLifecycle(appState);
  expect(lifecycle.presence()).toBe('inactive');
  appState.currentState = 'active';
  expect(lifecycle.presence()).toBe('active');

  const seen: string[] = [];
  const unsubscribe = lifecycle.subscribe((presence) => seen.push(presence));
  changes.emit('inactive');
  changes.emit('background');
  unsubscribe();
  changes.emit('active');
  expect(seen).toEqual(['inactive', 'background']);
});

describe('the screen lock', () => {
  const setUp = (activation: () => Promise<void>) => {
    const tags = new Set<string | undefined>();
    const lock = createScreenLock({
      activateKeepAwakeAsync: (tag) => activation().then(() => void tags.add(tag)),
      deactivateKeepAwake: async (tag) => {
        if (!tags.delete(tag)) throw new Error('Unable to deactivate keep awake');
      },
    });
    return { lock, isAwake: () => settle().then(() => tags.size > 0) };
  };

  test('lasts until the last hold is released', async () => {
    const { lock, isAwake } = setUp(() => Promise.resolve());
    const [releaseFirst, releaseSecond] = [lock.hold(), lock.hold()];
    releaseFirst();
    releaseFirst();
    expect(await isAwake()).toBe(true);
    releaseSecond();
    expect(await isAwake()).toBe(false);
  });

  test.each([
    ['slow', () => settle()],
    ['failed', () => Promise.reject(new Error('The current activity is no longer available'))],
  ])('is not left on by a %s activation', async (_, activation) => {
    const { lock, isAwake } = setUp(activation);
    lock.hold()();
    expect(await isAwake()).toBe(false);
  });
});

test.each([true, false, null])(
  'the locale keeps the order of languages, and a 24-hour choice of %p',
  (uses24hourClock) => {
    const locale = readLocale({
      getLocales: () => [{ languageTag: 'pt-PT' } as Locale, { languageTag: 'en-GB' } as Locale],
      getCalendars: () => [{ uses24hourClock } as Calendar],
    });
    expect(locale).toEqual({ languageTags: ['pt-PT', 'en-GB'], uses24HourClock: uses24hourClock });
  },
);

test('an id is 21 URL-safe characters, drawn from the given source alone', () => {
  const newId = createNewId({ getRandomValues: (bytes) => randomFillSync(bytes) });
  expect(newId()).toMatch(/^[\w-]{21}$/);
  expect(newId()).not.toBe(newId());
  expect(createNewId({ getRandomValues: (zeros) => zeros })()).toMatch(/^(.)\1{20}$/);
});

const setUpPrivacyLinks = () => {
  const links = createEmitter<{ url: string }>();
  const getInitialURL = jest.fn<Promise<string | null>, []>();
  const requests = createPrivacyRequests({
    getInitialURL,
    addEventListener: (_type, listener) =>
      ({ remove: links.subscribe(listener) }) as EmitterSubscription,
  });
  const launch = (url: string | null) => {
    getInitialURL.mockResolvedValue(url);
    const showPrivacy = jest.fn();
    return { showPrivacy, finish: requests.subscribe(showPrivacy) };
  };
  return { links, launch };
};

test('each activity that a privacy link launches hears of it, though JavaScript lives on', async () => {
  const { launch } = setUpPrivacyLinks();
  const timesShown: number[] = [];
  for (const url of [null, PRIVACY_URL, PRIVACY_URL, null]) {
    const { showPrivacy, finish } = launch(url);
    await settle();
    finish();
    timesShown.push(showPrivacy.mock.calls.length);
  }
  expect(timesShown).toEqual([0, 1, 1, 0]);
});

test('only a privacy link is passed on, and only to an activity that is still there', async () => {
  const { links, launch } = setUpPrivacyLinks();
  const gone = launch(PRIVACY_URL);
  gone.finish();
  const open = launch(null);
  await settle();
  links.emit({ url: 'lulltap://elsewhere' });
  links.emit({ url: PRIVACY_URL });
  expect(open.showPrivacy).toHaveBeenCalledTimes(1);
  expect(gone.showPrivacy).not.toHaveBeenCalled();
});
