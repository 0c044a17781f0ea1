import fs from 'node:fs';
import path from 'node:path';

interface Note {
  hertz: number;
  atSeconds: number;
  seconds: number;
}

const SAMPLE_RATE = 22_050;
const NOTE_LEVEL = 0.25;
const ATTACK_SECONDS = 0.04;

// One pentatonic scale, so tones that overlap never clash; high enough for a phone's speaker.
const [G4, A4, C5, D5, E5, G5] = [392, 440, 523.25, 587.33, 659.26, 783.99];

const run = (pitches: number[], everySeconds: number, seconds: number): Note[] =>
  pitches.map((hertz, index) => ({ hertz, atSeconds: index * everySeconds, seconds }));

/** Breathing in rises, holding stays level, and breathing out falls. */
const TONES = {
  inhale: run([C5, E5], 0.16, 0.9),
  inhale2: run([G5], 0, 0.5),
  hold: run([D5, D5], 0.2, 0.45),
  exhale: run([C5, G4], 0.24, 1.5),
  finish: run([A4, C5, E5, G5], 0.3, 1.8),
};

/** A soft bell: a sine with a faint octave, eased in and dying away to nothing. */
const levelAt = ({ hertz, atSeconds, seconds }: Note, time: number): number => {
  const age = time - atSeconds;
  if (age < 0 || age > seconds) return 0;
  const attack = Math.sin((Math.PI / 2) * Math.min(1, age / ATTACK_SECONDS)) ** 2;
  const decay = (1 - age / seconds) ** 3;
  const angle = 2 * Math.PI * hertz * age;
  return NOTE_LEVEL * attack * decay * (Math.sin(angle) + 0.15 * decay * Math.sin(2 * angle));
};

const littleEndian = (bytes: number, value: number): Buffer => {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
};

const chunk = (tag: string, parts: Buffer[]): Buffer => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(tag), littleEndian(4, body.length), body]);
};

// PCM, one channel, samples and bytes a second, bytes and bits a sample.
const MONO_16_BIT = chunk('fmt ', [
  littleEndian(2, 1),
  littleEndian(2, 1),
  littleEndian(4, SAMPLE_RATE),
  littleEndian(4, SAMPLE_RATE * 2),
  littleEndian(2, 2),
  littleEndian(2, 16),
]);

const waveOf = (notes: Note[]): Buffer => {
  const endSeconds = Math.max(...notes.map(({ atSeconds, seconds }) => atSeconds + seconds));
  const samples = Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE) }, (_, index) => {
    const level = notes.reduce((sum, note) => sum + levelAt(note, index / SAMPLE_RATE), 0);
    return littleEndian(2, Math.round(level * 0x7fff));
  });
  return chunk('RIFF', [Buffer.from('WAVE'), MONO_16_BIT, chunk('data', samples)]);
};

for (const [name, notes] of Object.entries(TONES)) {
  fs.writeFileSync(path.join(__dirname, '../assets/tones', `${name}.wav`), waveOf(notes));
}
