/** The pickers work in UTC, where no time of day is skipped or repeated by daylight saving. */
export const pickerTime = (time: string): { mode: 'time'; value: Date; timeZoneName: string } => ({
  mode: 'time',
  value: new Date(`2000-01-01T${time}:00Z`),
  timeZoneName: 'UTC',
});

/** As "HH:mm". */
export const pickedTime = (date: Date): string => date.toISOString().slice(11, 16);
