/** Runs in the page before the app. Lists each timer, frame and render, with the latest cue. */
export const recordWork = () => {
  const work = [];
  const note = (type) =>
    work.push([type, document.querySelector('[role=log]')?.lastElementChild?.dataset.kind]);
  const noting = (type, schedule) => (callback, delayMs) =>
    schedule((time) => {
      note(type);
      callback(time);
    }, delayMs);
  Object.assign(window, {
    work,
    setTimeout: noting('wakeUp', setTimeout),
    setInterval: noting('wakeUp', setInterval),
    requestAnimationFrame: noting('frame', requestAnimationFrame),
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => note('render'),
    },
  });
};

export const countWork = (work: [string, string][]) => ({
  frames: work.filter(([type]) => type === 'frame').length,
  wakeUps: work.filter(([type]) => type === 'wakeUp').length,
  tickRenders: work.filter(([type, cue]) => type === 'render' && cue === 'tick').length,
});
