/** Only the Apple Watch says these, so they are in no JavaScript bundle. */
export const appleWatch = {
  tracking: {
    question: 'Track your heart rate?',
    cost: 'Tracking runs each session as a workout. That can move your Activity rings and end another workout. No workout is saved.',
    accept: 'Track',
    decline: 'Don’t track',
    later: 'Taps work either way. You can change this in Settings.',
    setting: 'Track heart rate',
    refused: 'Lulltap may not run workouts. Allow Workouts for it in the watch’s Health settings.',
    isOff: 'Heart-rate tracking is off in Settings.',
  },
  silentMode: {
    title: 'Taps without sound',
    hint: 'Each tap also chimes unless Silent Mode is on. Press the side button, then the bell.',
  },
  interrupted: 'The taps stopped because Lulltap was left, or another app took over.',
  // The watch has no sharper tap than the inhale's.
  secondInhaleFeel: 'A quick flutter',
  complication: { title: 'Breathe', action: 'Start the suggested pattern' },
};
