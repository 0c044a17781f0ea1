export const settings = {
  title: 'Settings',
  openSystem: 'Open system settings',
  openSystemFailed: 'System settings did not open. Find Lulltap in your phone’s Settings app.',
  evening: {
    title: 'Evening',
    reminder: 'Wind-down reminder',
    reminderHint: 'One notification a day.',
    reminderTime: 'Reminder time',
    denied: 'Notifications off in system settings.',
    allow: 'Open notification settings',
    refused: 'Your phone would not set the reminder. Try again.',
    bedtime: 'Bedtime mode',
    bedtimeHint: 'Sessions are haptic only until {{end}}.',
    bedtimeStart: 'Bedtime starts',
    bedtimeRefused: 'Bedtime ends at {{end}}, so it cannot start then. Choose another time.',
  },
  taps: {
    title: 'Taps',
    guidance: 'Ticks between taps',
    guidanceLevels: { always: 'Always', fading: 'Fade out', phasesOnly: 'None' },
    guidanceHints: {
      always: 'A light tick marks each second of an inhale or exhale.',
      fading: 'Ticks fade over the session, and leave the counting to you.',
      phasesOnly: 'Only the start of each phase is tapped.',
    },
    strength: 'Tap strength',
    strengths: { soft: 'Soft', medium: 'Medium', strong: 'Strong' },
    strengthHint: 'An Apple Watch takes its strength from its own Sounds & Haptics settings.',
    tones: 'Soft tones',
    tonesHint: 'With each tap, when you breathe on this phone.',
  },
  theme: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  health: {
    title: 'Health access',
    allow: 'Allow health access',
    granted: 'Allowed',
    heartDenied: 'Heart rate not allowed',
    asked: 'Requested',
    notAsked: 'Not set up',
    denied: 'Denied',
    noStore: 'No health store',
    unknown: 'Could not be checked',
    hints: {
      granted: 'Of heart rate, HRV, sleep and active energy, Lulltap reads what you allowed.',
      heartDenied:
        'Sessions on this phone run without heart data. Suggestions use what you allowed.',
      asked:
        'Apple Health does not tell apps what you allowed. If heart data is missing, check there.',
      notAsked: 'With heart rate, HRV, sleep and active energy, Lulltap can suggest a pattern.',
      denied: 'Sessions still run, and suggestions follow the time of day.',
      noStore: 'It is missing from this phone, or needs an update. Sessions still run.',
      unknown: 'The health store did not answer. Sessions still run.',
    },
  },
  watch: {
    title: 'Watch',
    connected: 'Connected',
    unreachable: 'Out of reach',
    noPeer: 'No watch with Lulltap',
    lastSync: 'Last sync: {{when}}',
    neverSynced: 'Not synced yet',
    nothingWaiting: 'Nothing is waiting.',
    waiting_one: '{{count}} change is waiting for the watch.',
    waiting_other: '{{count}} changes are waiting for the watch.',
    syncNow: 'Sync now',
  },
  data: {
    title: 'Your data',
    hint: 'There is no cloud copy. Keep a backup, so that a new phone can have your history.',
    exportCsv: 'Export CSV',
    backUp: 'Back up',
    restore: 'Restore from a backup',
    working: { exportCsv: 'Exporting', backUp: 'Backing up', restore: 'Restoring' },
    failed: {
      deleteAll: 'Not everything could be deleted. Try again.',
      exportCsv: 'The export could not be written. Free some storage and try again.',
      backUp: 'The backup could not be written. Free some storage and try again.',
      restore:
        'The restore stopped: the file could not be read, or storage is full. Nothing was lost, and it is safe to try again.',
    },
    restored_one: 'Restored. {{count}} session was added.',
    restored_other: 'Restored. {{count}} sessions were added.',
    restoredNothing: 'Restored. There were no new sessions to add.',
    refused: {
      empty: 'That file is empty. Nothing was changed.',
      cutOff: 'That backup is cut off before its end. Nothing was changed.',
      foreign: 'That file is not a Lulltap backup. Nothing was changed.',
      damaged: 'That backup is damaged. Nothing was changed.',
      newer: 'That backup is from a newer Lulltap. Update the app first. Nothing was changed.',
      tooLarge: 'That file is over the limit of 100 MB. Nothing was changed.',
    },
    deleteAll: 'Delete all data',
    deleteAllTitle: 'Delete all data?',
    deleteAllBody:
      'Every session, pattern and setting will be removed from your phone and your watch. Only a backup can bring them back.',
    deleteAllConfirm: 'Delete everything',
    deleted: 'All data has been deleted.',
    clearWaiting: 'Deleted from this phone. Waiting for the watch to delete its copy.',
  },
  about: {
    title: 'About',
    disclaimer:
      'Lulltap is a breathing tool, not a medical device. Heart data is for information only. If you have a heart or lung condition, or are pregnant, ask a doctor before you hold your breath.',
    version: 'Version {{version}}',
  },
};

export const reminder = {
  title: 'Time to wind down',
  body: 'A few slow breaths before bed?',
  channelName: 'Wind-down reminder',
};

export const privacy = {
  title: 'Privacy',
  topics: {
    local: {
      title: 'Your data stays with you',
      body: 'Lulltap has no account, server, advertising or analytics, and makes no network connection. Sessions and settings are stored on your phone and your watch, and are left out of cloud backups.',
    },
    health: {
      title: 'What it reads',
      body: 'With your permission: heart rate, to show how a session went, and HRV, sleep and active energy, to suggest a pattern. Heart rate is stored with its session. Your watch keeps only the few figures that a suggestion needs.',
    },
    link: {
      title: 'Between phone and watch',
      body: 'The two talk over the link that Apple or Google provides. On Wear OS, Lulltap sends only to a device that the system reports as nearby, and never uses the kind of sync that Google backs up. The system chooses the route, though: if Bluetooth drops at that moment, Google may relay a message through its servers, and no app can forbid that. Google says that what it relays is encrypted end to end.',
    },
    files: {
      title: 'Files that you make',
      body: 'An export or backup holds your sessions and heart rates, unencrypted. It goes only where you send it.',
    },
    erase: {
      title: 'Deleting',
      body: 'Delete a session, or all data, and it is removed from both devices. Files that you have shared, and your health store’s own records, are not touched.',
    },
  },
};
