import { EventEmitter } from 'node:events';

/** A native module's events. As on a device, they arrive later, and wait while JavaScript sleeps. */
export const createAndroidEvents = () => {
  const emitter = new EventEmitter();
  const queue: (() => void)[] = [];
  let isAsleep = false;
  const flush = () => {
    while (!isAsleep && queue.length > 0) queue.shift()?.();
  };
  const whenAwake = (callback: () => void) => {
    queue.push(callback);
    void Promise.resolve().then(flush);
  };

  return {
    whenAwake,
    emit: (name: string, body?: unknown) => whenAwake(() => emitter.emit(name, body)),
    addListener: (name: string, listener: (body: never) => void) => {
      const call = (body: unknown) => listener(body as never);
      emitter.on(name, call);
      return { remove: () => void emitter.off(name, call) };
    },
    /** The process has died. */
    forget: () => {
      emitter.removeAllListeners();
      queue.length = 0;
    },
    setAsleep: (value: boolean) => {
      isAsleep = value;
      flush();
    },
  };
};

export type AndroidEvents = ReturnType<typeof createAndroidEvents>;
