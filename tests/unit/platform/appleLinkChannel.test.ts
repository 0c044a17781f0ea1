import { EventEmitter } from 'node:events';
import { setImmediate as settle } from 'node:timers/promises';

import type { LinkState } from '@src/core/ports/syncChannel';
import { createAppleLinkChannel } from '@src/platform/appleLink/appleLinkChannel';

import type { AppleLinkModule } from '../../../modules/apple-link/appleLink.types';

const setUp = () => {
  const events = new EventEmitter();
  const inbox = new Map<string, string>();
  const sent: string[] = [];
  const received: string[] = [];
  let state: LinkState = 'connected';
  const link: AppleLinkModule = {
    send: async (text) => {
      if (state === 'noPeer') throw new Error('down');
      sent.push(text);
    },
    linkState: async () => state,
    arrivals: async () => [...inbox].map(([id, text]) => ({ id, text })),
    removeArrival: async (id) => void inbox.delete(id),
    addListener: (event, listener) => {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
  };
  return {
    channel: createAppleLinkChannel(link),
    link,
    sent,
    received,
    keep: async (text: string) => void received.push(text),
    waiting: () => [...inbox.values()],
    arrive: (text: string) => {
      inbox.set(`id of ${text}`, text);
      events.emit('onArrival');
      return settle();
    },
    changeTo: (next: LinkState) => {
      state = next;
      events.emit('onLinkChange');
      return settle();
    },
  };
};

describe("the iPhone's channel", () => {
  it('delivers, in order, what arrived before the app was listening', async () => {
    const { channel, arrive, keep, received, waiting } = setUp();
    await arrive('first');
    await arrive('second');

    channel.onMessage(keep);
    await settle();

    expect(received).toEqual(['first', 'second']);
    expect(waiting()).toEqual([]);
  });

  it('keeps an arrival until its handler has finished, and delivers it once', async () => {
    const { channel, arrive, received, waiting } = setUp();
    let finishSaving = () => {};
    const saving = new Promise<void>((resolve) => (finishSaving = resolve));
    channel.onMessage((text) => {
      received.push(text);
      return saving;
    });

    await arrive('first');
    await arrive('second');
    expect(waiting()).toEqual(['first', 'second']);

    finishSaving();
    await settle();
    expect(received).toEqual(['first', 'second']);
    expect(waiting()).toEqual([]);
  });

  it('keeps what could not be saved without blocking the rest, and tries it again', async () => {
    const { channel, arrive, changeTo, keep, received, waiting } = setUp();
    let isDiskFull = true;
    channel.onMessage((text) =>
      isDiskFull && text === 'large' ? Promise.reject(new Error('full')) : keep(text),
    );

    await arrive('large');
    await arrive('small');
    expect(waiting()).toEqual(['large']);

    isDiskFull = false;
    await changeTo('unreachable');
    expect(received).toEqual(['small', 'large']);
  });

  it('goes on after the inbox could not be read', async () => {
    const { channel, link, arrive, keep, received } = setUp();
    await arrive('first');
    jest.spyOn(link, 'arrivals').mockRejectedValueOnce(new Error('locked'));
    channel.onMessage(keep);
    await settle();

    await arrive('second');

    expect(received).toEqual(['first', 'second']);
  });

  it('leaves the rest in the inbox once the app stops listening', async () => {
    const { channel, arrive, waiting } = setUp();
    await arrive('first');
    await arrive('second');

    const stop = channel.onMessage(async () => stop());
    await settle();
    await arrive('third');

    expect(waiting()).toEqual(['second', 'third']);
  });

  it('sends, and rejects when there is no watch', async () => {
    const { channel, changeTo, sent } = setUp();
    await channel.send('hello');
    await changeTo('noPeer');

    await expect(channel.send('anyone?')).rejects.toThrow('down');
    expect(sent).toEqual(['hello']);
  });

  it('reports each change of the link until told to stop', async () => {
    const { channel, changeTo } = setUp();
    const states: LinkState[] = [];
    const stop = channel.onLinkChange((state) => states.push(state));

    await changeTo('unreachable');
    await changeTo('connected');
    const lateChange = changeTo('noPeer');
    stop();
    await lateChange;

    expect(states).toEqual(['unreachable', 'connected']);
    expect(await channel.linkState()).toBe('noPeer');
  });
});
