/** Halves go away from zero, and the result is never −0. */
export const wholeBpm = (bpm: number): number => Math.sign(bpm) * Math.round(Math.abs(bpm)) + 0;

/** "−8", "0" or "+3", with a real minus sign. */
export const signedBpm = (change: number): string => {
  const whole = wholeBpm(change);
  if (whole === 0) return '0';
  return whole < 0 ? `−${-whole}` : `+${whole}`;
};
