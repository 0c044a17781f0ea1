export const TIME_OF_DAY_FORMAT = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Splits "HH:mm". */
export const splitTime = (time: string): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3, 5)),
});
