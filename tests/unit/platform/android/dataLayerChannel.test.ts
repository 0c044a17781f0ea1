import { setImmediate as settled } from 'node:timers/promises';

import { createDataLayerChannel } from '@src/platform/android/dataLayerChannel';

import { createAndroidEvents } from '../../../helpers/androidEvents';
import { createLinkModule } from '../../../helpers/androidModules';

const NEAR = { id: 'near', isNearby: true };
const RELAYED = { id: 'relayed', isNearby: false };

const setUp = (peers = [NEAR]) => {
  const events = createAndroidEvents();
  const link = createLinkModule(events, peers);
  const waiting = () => [...link.inbox.values()].map(({ message }) => message);
  return { events, link, waiting, channel: createDataLayerChannel(link.module) };
};

describe('sending', () => {
  it('never sends to a peer that only the relay reaches', async () => {
    const { channel, link } = setUp([RELAYED]);
    await expect(channel.send('one')).rejects.toThrow('nearby');
    link.world.reachable = [RELAYED, NEAR];
    await channel.send('two');

    expect(link.send.mock.calls).toEqual([['near', 'two']]);
  });

  it('answers the one of two watches that it last heard from', async () => {
    const { channel, link } = setUp([NEAR, { id: 'second', isNearby: true }]);
    link.arrive('second', 'hello');
    channel.onMessage(() => channel.send('ack'));
    await settled();

    expect(link.send.mock.calls).toEqual([['second', 'ack']]);
  });

  it('rejects when the Data Layer does', async () => {
    const { channel, link } = setUp();
    link.send.mockRejectedValue(new Error('TARGET_NODE_NOT_CONNECTED'));

    await expect(channel.send('one')).rejects.toThrow('NOT_CONNECTED');
  });
});

describe('the state of the link', () => {
  it.each([
    ['connected', [NEAR], [NEAR]],
    ['unreachable', [RELAYED], [RELAYED]],
    ['unreachable', [NEAR], []],
    ['noPeer', [], []],
  ])('is %s with %j known and %j reachable', async (state, known, reachable) => {
    const { channel, link } = setUp();
    Object.assign(link.world, { known, reachable });

    expect(await channel.linkState()).toBe(state);
  });

  it('has no peer on a phone without the Data Layer', async () => {
    const { channel, link } = setUp();
    const unavailable = () => Promise.reject(new Error('API_UNAVAILABLE'));
    Object.assign(link.module, { knownPeers: unavailable, reachablePeers: unavailable });

    expect(await channel.linkState()).toBe('noPeer');
  });

  it('is announced once a change, even when only an arrival shows it', async () => {
    const { channel, link, events } = setUp([RELAYED]);
    const listener = jest.fn();
    channel.onLinkChange(listener);
    events.emit('onPeersChange');
    events.emit('onPeersChange');
    await settled();
    link.world.reachable = [NEAR];
    link.arrive('near', 'hello');
    await settled();

    expect(listener.mock.calls).toEqual([['unreachable'], ['connected']]);
  });
});

describe('the inbox', () => {
  it('delivers each arrival once and in order, those from before the launch first', async () => {
    const { channel, link, waiting } = setUp();
    const handler = jest.fn((message: string) => settled(void message));
    link.arrive('near', 'one');
    await settled();
    channel.onMessage(handler);
    link.arrive('near', 'two');
    link.arrive('near', 'three');
    await channel.deliverInbox();

    expect(handler.mock.calls.flat()).toEqual(['one', 'two', 'three']);
    expect(waiting()).toEqual([]);
  });

  it('keeps an arrival while it is being saved', async () => {
    const { channel, link, waiting } = setUp();
    channel.onMessage(() => new Promise(() => undefined));
    link.arrive('near', 'one');
    await settled();

    expect(waiting()).toEqual(['one']);
  });

  it('keeps one that could not be saved for the next delivery, and goes on', async () => {
    const { channel, link, waiting } = setUp();
    const handler = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
    link.arrive('near', 'one');
    link.arrive('near', 'two');
    await settled();
    channel.onMessage(handler);
    await settled();
    expect(waiting()).toEqual(['one']);

    await channel.deliverInbox();
    expect(waiting()).toEqual([]);
  });

  it('keeps what arrives after the handler has left', async () => {
    const { channel, link, waiting } = setUp();
    channel.onMessage(async () => undefined)();
    link.arrive('near', 'one');
    await settled();

    expect(waiting()).toEqual(['one']);
  });
});
