import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createEmitter } from '@src/core/events/emitter';

import { WatchRoot } from '../../app/WatchRoot';
import { createMemoryLink } from '../../dev/standIns/memoryLink';
import { createTestClock } from '../helpers/clock';
import { plainServices } from '../helpers/services';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

test('on native views, Android’s Back pauses a session and closes its summary', async () => {
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () =>
    act(async () => void [...handlers].reverse().some((handler) => handler()));
  const press = async (name) => {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  };

  const { clock, time } = createTestClock();
  time.setSystemTime(new Date(2027, 0, 7, 10));
  const play = jest.fn(async () => null);
  const services = {
    ...plainServices('watch', clock, createMemoryLink().watch, play),
    screenLock: { hold: () => () => {} },
    locale: () => ({ languageTags: ['en-US'], uses24HourClock: null }),
    rotary: createEmitter(),
    quickStart: createEmitter(),
  };
  render(<WatchRoot services={services} face={{ width: 192, height: 192, isRound: true }} />);
  await press(/^Box/);
  jest.replaceProperty(Platform, 'OS', 'android');
  await press('Start');
  await screen.findByText('Settle in');
  await act(() => time.tickAsync(3000));
  expect(screen.getByText('Inhale')).toBeOnTheScreen();

  await pressBack();
  await act(() => time.tickAsync(60_000));
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(play).toHaveBeenCalledTimes(1);

  await press('End');
  await screen.findByText('Too short to save');
  await pressBack();
  await press('Garden');
  expect(await screen.findByText('0 min this week')).toBeOnTheScreen();
});
