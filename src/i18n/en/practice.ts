export const patterns = {
  sleep478: { name: '4-7-8', purpose: 'For sleep' },
  box: { name: 'Box', purpose: 'For focus' },
  coherent: { name: 'Coherent', purpose: 'Slow and even' },
  sigh: { name: 'Sigh', purpose: 'A quick reset' },
  calm46: { name: 'Calm 4-6', purpose: 'A long exhale' },
  calm47: { name: 'Calm 4-7', purpose: 'A longer one' },
  calm48: { name: 'Calm 4-8', purpose: 'The longest' },
  driftOff: { name: 'Drift off', purpose: 'Fades to sleep' },
};

export const phases = {
  inhale: { name: 'Inhale', short: 'In' },
  inhale2: { name: 'Inhale again', short: 'In again' },
  hold: { name: 'Hold', short: 'Hold' },
  exhale: { name: 'Exhale', short: 'Out' },
  holdEmpty: { name: 'Hold empty', short: 'Hold' },
};

export const home = {
  suggestedLabel: 'Suggested: {{name}}. {{reason}}',
  bedtime: 'Bedtime',
  patterns: 'Patterns',
  reason: '{{dayPart}}, {{rule}}',
  dayPart: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening', night: 'Night' },
  rule: {
    night: 'time for sleep',
    lowHrv: 'low HRV',
    shortSleep: 'short sleep',
    activeDay: 'active day',
    daytime: 'a quick reset',
    steady: 'a steady start',
    unwind: 'time to unwind',
  },
  unsaved_one: 'A session is not saved yet.',
  unsaved_other: '{{count}} sessions are not saved yet.',
};

export const setup = {
  start: 'Start',
  startFailed: 'The session could not start. Try again.',
  cycles: 'Cycles',
  fewerCycles: 'Fewer cycles',
  moreCycles: 'More cycles',
  crownSetsCycles: 'Set cycles with the crown, now {{cycles}}',
  length: 'Lasts {{length}}',
  tooShort: 'Under 20 s is too short to save.',
  capped: 'A session stops at 60 minutes.',
  hapticOnly: 'Haptic only',
  hapticOnlyHint: 'A black screen, and taps alone.',
  lockedByBedtime: 'On for bedtime',
  override: 'Override once',
  driftOff: 'Slows breath by breath to 4-8 as the taps fade, and ends in the dark.',
};

export const session = {
  settle: 'Settle in',
  paused: 'Paused',
  pause: 'Pause',
  resume: 'Resume',
  end: 'End',
  showControls: 'Show controls',
  hideControls: 'Hide controls',
  noHaptics: 'Taps are not working',
  pausedBy: {
    background: 'Taps cannot go on while Lulltap is off the screen.',
    interrupted: 'A call, the lock screen or another app stopped the taps.',
  },
};

export const summary = {
  completed: 'Complete',
  ended_early: 'Ended early',
  show: 'Show summary',
  duration: 'Duration',
  cycles: 'Cycles',
  tooShort: 'Too short to save',
  saveFailed: 'This session could not be saved. It is kept here for you to try again.',
  calmQuestion: 'How calm do you feel?',
  calmScale: '1 is tense, 5 is very calm',
  ladderProgress: '{{name}}: {{days}} of {{needed}} days',
  ladderEarned: '{{name}} earned',
};

export const heart = {
  start: 'At start',
  end: 'At end',
  noData: 'No heart data',
  unavailable: 'Heart data unavailable',
  tooShort: 'Too short to measure a change',
  gaps: 'Too few readings to measure a change',
  sparkline:
    'Heart rate sparkline: from {{first}} to {{last}} bpm, lowest {{low}}, highest {{high}}',
};

export const garden = {
  title: 'Garden',
  weekTotal: '{{minutes}} min this week',
  plot: '{{day}}: {{minutes}}, stage {{stage}}, {{plant}}',
  stages: { 0: 'a seed', 1: 'a sprout', 2: 'in leaf', 3: 'in bud', 4: 'in bloom' },
  hint: 'A day’s plant sprouts at 1 minute and blooms at 20.',
};

export const lesson = {
  title: 'Learn the taps',
  offer: 'New here? It takes half a minute.',
  notNow: 'Not now',
  intro: 'Feel each tap, so that you can follow with your eyes closed.',
  safety: 'Sit or lie down. Never practise while driving or in water. Stop if you feel dizzy.',
  play: 'Play',
  stop: 'Stop',
  topics: {
    inhale: { feel: 'One tap', meaning: 'Breathe in' },
    tick: { feel: 'Light ticks', meaning: 'Keep going' },
    inhale2: { feel: 'A sharp tap', meaning: 'Sip in more air' },
    hold: { feel: 'Two taps', meaning: 'Hold' },
    exhale: { feel: 'A long tap', meaning: 'Breathe out' },
    finish: { feel: 'A run of taps', meaning: 'You are done' },
  },
};
