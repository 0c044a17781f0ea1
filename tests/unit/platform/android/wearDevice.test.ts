import { setImmediate as settled } from 'node:timers/promises';

import { createEmitter } from '@src/core/events/emitter';
import type { AppPresence } from '@src/core/ports/device';
import {
  createQuickStart,
  createRotary,
  createWearLifecycle,
} from '@src/platform/android/wearDevice';

import type { LulltapWatch } from '../../../../modules/lulltap-wear';
import { createAndroidEvents } from '../../../helpers/androidEvents';

const setUp = () => {
  const { addListener, emit } = createAndroidEvents();
  const watch = {
    addListener,
    face: () => ({ width: 227, height: 227, isRound: true }),
    hasHeartSensor: () => true,
    isDisplayOn: jest.fn(() => true),
    takeQuickStart: jest.fn(() => false),
  } satisfies LulltapWatch;
  const send = (name: string, body?: unknown) => settled(emit(name, body));
  return { watch, send, listener: jest.fn() };
};

it('passes on turns of the crown until the listener leaves', async () => {
  const { watch, send, listener } = setUp();
  const unsubscribe = createRotary(watch).subscribe(listener);
  await send('onRotary', { deltaDp: -12.5 });
  unsubscribe();
  await send('onRotary', { deltaDp: 3 });

  expect(listener.mock.calls).toEqual([[-12.5]]);
});

it('delivers each tap on the complication once, the one that launched the app too', async () => {
  const { watch, send, listener } = setUp();
  const second = jest.fn();
  const quickStart = createQuickStart(watch);
  watch.takeQuickStart.mockReturnValueOnce(true);
  quickStart.subscribe(listener);
  quickStart.subscribe(second);
  expect(listener).toHaveBeenCalledTimes(1);

  watch.takeQuickStart.mockReturnValueOnce(true);
  await send('onQuickStart');
  expect(listener).toHaveBeenCalledTimes(2);
  expect(second).not.toHaveBeenCalled();
});

it('counts a dimmed display as the background, and tells each change once', async () => {
  const { watch, send, listener } = setUp();
  const changes = createEmitter<AppPresence>();
  const presence = jest.fn((): AppPresence => 'active');
  createWearLifecycle(watch, { presence, subscribe: changes.subscribe }).subscribe(listener);

  for (const isOn of [true, false, false, true]) {
    watch.isDisplayOn.mockReturnValue(isOn);
    await send('onDisplayChange');
  }
  presence.mockReturnValue('background');
  changes.emit('background');

  expect(listener.mock.calls.flat()).toEqual(['background', 'active', 'background']);
});
