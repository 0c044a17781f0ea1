export const calendar = {
  previous: 'Previous month',
  next: 'Next month',
  thisMonth: 'Back to this month',
  day: '{{date}}: {{minutes}}',
  today: 'Today, {{date}}: {{minutes}}',
  empty: 'Start your first session on your watch.',
  emptyHint: 'Each day that you practise fills in here. No watch at hand? Your phone can tap too.',
  minutes: 'Minutes',
  sessions: 'Sessions',
  days: 'Days',
  breathe: 'Breathe on this phone',
};

export const day = {
  empty: 'No sessions on this day.',
  emptyHint: 'Shaded days on the calendar have some.',
};

export const detail = {
  when: '{{date}} at {{time}}',
  calm: 'Calm rating',
  on: { phone: 'On the phone', watch: 'On the watch' },
  delete: 'Delete session',
  deleteTitle: 'Delete this session?',
  deleteBody: 'It will be removed from your phone and your watch. This cannot be undone.',
  gone: 'This session has been deleted.',
};

export const insights = {
  title: 'Insights',
  logged: '{{logged}} of {{needed}} sessions logged',
  loggedHint: 'Complete sessions with heart data to see how each pattern moves your heart rate.',
  endedEarly_one: '{{count}} session does not count because it ended early.',
  endedEarly_other: '{{count}} sessions do not count because they ended early.',
  withoutHeart_one: '{{count}} session does not count because it has no heart-rate change.',
  withoutHeart_other: '{{count}} sessions do not count because they have no heart-rate change.',
  ranking: 'Average heart-rate change',
  noneRanked: 'A pattern is ranked once it has 3 sessions.',
  needs_one: '{{name}} needs {{count}} more session.',
  needs_other: '{{name}} needs {{count}} more sessions.',
  dots: 'Latest sessions range from {{low}} to {{high}} bpm',
  dotsHint:
    'Each dot is one of a pattern’s latest 50 sessions. The bar is its average, and the thin line is no change.',
  winner: '{{name}} calms you most',
  winnerHint: 'Among patterns with 10 or more sessions, its lead is more than chance explains.',
  tooEarly: 'Too early to tell which calms you most',
  tooEarlyHint:
    'Heart rate wanders by several beats on its own. Patterns are compared as they reach 10, 20, 40… measured sessions.',
  calmRanking: 'How calm you felt',
  calmEmpty: 'Rate 3 sessions of a pattern to see it here. This needs no heart data.',
  ratings_one: '{{count}} rating',
  ratings_other: '{{count}} ratings',
  weekly: 'Minutes a week',
  weeklyChart: 'Minutes a week since {{date}}: {{minutes}}',
  weeklyEmpty: 'Practise, and your latest twelve weeks appear here.',
  thisWeek: 'This week',
};

export const ladder = {
  title: 'A longer exhale',
  hint: 'Complete a step at full length on five different days, in a row or not. Sessions that you rate 1 or 2 do not count.',
  days: '{{days}} of {{needed}} days',
  earned: 'Earned',
  current: 'Your step',
};

export const breathe = {
  title: 'Breathe',
  healthOffer: 'Suggestions can use your HRV, sleep and activity. They stay on your devices.',
};

export const editor = {
  yours: 'Your patterns',
  yoursEmpty: 'Make a rhythm of your own. It appears on your watch too.',
  new: 'New pattern',
  edit: 'Edit pattern',
  editNamed: 'Edit {{name}}',
  name: 'Name',
  phase: 'Phase {{number}}',
  seconds: 'Seconds',
  secondsOf: 'Seconds of phase {{number}}',
  addPhase: 'Add phase',
  removePhase: 'Remove phase {{number}}',
  defaultCycles: 'Default cycles',
  preview: 'Feel it',
  stopPreview: 'Stop',
  save: 'Save',
  fixFirst: 'Fix the marked fields first.',
  delete: 'Delete pattern',
  deleteTitle: 'Delete this pattern?',
  deleteBody: 'Sessions that you did with it stay in your history.',
  discardTitle: 'Discard your changes?',
  discardBody: 'They have not been saved.',
  discard: 'Discard',
  nameFault: { blank: 'Give the pattern a name.', tooLong: 'Use at most 40 characters.' },
  secondsFault: {
    blank: 'Enter the seconds, from 0.5 to 20.',
    notANumber: 'Enter a number such as 4 or 5.5.',
    outOfRange: 'A phase lasts from 0.5 to 20 seconds.',
  },
  shapeFault: {
    phaseCount: 'A pattern has 2 to 8 phases.',
    needsBothWays: 'A pattern needs an inhale and an exhale.',
  },
};
