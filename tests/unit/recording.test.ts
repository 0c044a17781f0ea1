import { readRecording } from '../../dev/recording';

const read = async (text, size = text.length) =>
  (await readRecording({ name: 'a.csv', size, text: async () => text })).bpm;

test.each([
  'seconds,bpm\n0.2,72.5\n4.9,70\n5.8,99\n9.5,64',
  '\uFEFFseconds,bpm\r\n0.2,72.5\r\n4.9,70\r\n\r\n9.5,64\r\n,\r\n',
  'My strap\n\nBPM;Seconds\n72,5;0,2\n64;9,5\n70;4,9',
  '"seconds"\t"bpm"\n0.2\t 72.5\n4.9\t70\n9.5\t64',
])('a recording gives its latest rate at each 5 s: %j', async (text) => {
  expect(await read(text)).toEqual([72.5, 70, 64]);
});

test.each([
  ['', /needs the columns/],
  ['time,rate\n0,70', /needs the columns/],
  ['seconds,bpm\n', /no readings/],
  ['seconds,bpm\n0,70\n5,fast', /5, fast/],
  ['seconds,bpm\n0,2,72,5', /0, 2, 72, 5/],
])('%j is refused by its cause', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

test('a file over 10 MB is refused unread', async () => {
  await expect(read('', 10_000_001)).rejects.toThrow('10 MB');
});
