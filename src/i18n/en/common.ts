export const common = {
  appName: 'Lulltap',
  back: 'Back',
  cancel: 'Cancel',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  loading: 'Loading',
  loadFailed: 'This could not be read from storage. Nothing has been lost.',
  changeFailed: 'That change could not be saved. Free some storage and try again.',
  setAside_one: '{{count}} stored item could not be read and was set aside. The rest is safe.',
  setAside_other: '{{count}} stored items could not be read and were set aside. The rest is safe.',
};

export const startup = {
  title: 'Lulltap could not start',
  storage: 'Its storage could not be opened. Your sessions have not been changed.',
  newer: 'Your sessions were saved by a newer Lulltap. Update the app to open them.',
};

export const units = {
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  minutesSeconds: '{{minutes}} min {{seconds}} s',
  bpm: '{{bpm}} bpm',
  spokenMinutes_one: '{{count}} minute',
  spokenMinutes_other: '{{count}} minutes',
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  partOf: '{{part}} of {{whole}}',
};
