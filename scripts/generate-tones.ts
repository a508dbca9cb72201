/** Writes the result tones. Run with `npx tsx scripts/generate-tones.ts`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_TONE_DIRECTORY, TONE_DIRECTORY } from './project-paths';

interface Note {
  startFrequency: number;
  endFrequency: number;
  durationSeconds: number;
  /** Relative amplitudes of the fundamental and each multiple of it. */
  harmonics: number[];
}

const SAMPLE_RATE = 44100;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.89;
/** A note that starts or stops at a nonzero amplitude clicks. */
const FADE_SECONDS = 0.008;
const GAP_SECONDS = 0.03;

// Phone speakers reproduce little below 700 Hz, so the buzzer has its energy in
// the harmonics. Their signs minimize the peak, which allows a louder signal.
const CHIME = [1, 0.2, 0.1];
const BUZZER = [0.5, 0, 0.9, 0, 1, 0, -0.8, 0, 0.6, 0, 0.3];
const SIREN = [1, 0, 0.3];

function createNote(
  frequency: number,
  durationSeconds: number,
  harmonics: number[],
): Note {
  return {
    startFrequency: frequency,
    endFrequency: frequency,
    durationSeconds,
    harmonics,
  };
}

const FALLING_NOTE = { ...createNote(1500, 0.24, SIREN), endFrequency: 750 };
const REMINDER_NOTE = createNote(1047, 0.07, CHIME);
const REST = createNote(0, 0.05, []);

/** The tones differ in rhythm and pitch contour, and the denials in timbre. */
const TONES: Record<string, Note[]> = {
  tone_pass: [createNote(1568, 0.08, CHIME), createNote(2093, 0.16, CHIME)],
  tone_pass_without_expiry: [
    createNote(1568, 0.14, CHIME),
    REST,
    REMINDER_NOTE,
    REMINDER_NOTE,
    REMINDER_NOTE,
  ],
  tone_underage: [createNote(294, 0.65, BUZZER)],
  tone_expired: [FALLING_NOTE, FALLING_NOTE],
};

function getGain(time: number, durationSeconds: number): number {
  const secondsFromEdge = Math.min(time, durationSeconds - time);
  const fadeProgress = Math.min(1, secondsFromEdge / FADE_SECONDS);
  return (1 - Math.cos(Math.PI * fadeProgress)) / 2;
}

function renderNote(note: Note): number[] {
  const { startFrequency, endFrequency, durationSeconds, harmonics } = note;
  const sweepRate = (endFrequency - startFrequency) / durationSeconds;
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE);

  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const time = sampleIndex / SAMPLE_RATE;
    const cycleCount = startFrequency * time + (sweepRate * time ** 2) / 2;
    const value = harmonics.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin(2 * Math.PI * (index + 1) * cycleCount),
      0,
    );
    return value * getGain(time, durationSeconds);
  });
}

function renderTone(notes: Note[]): number[] {
  const gap = renderNote({ ...REST, durationSeconds: GAP_SECONDS });
  const samples = notes.flatMap(note => [...renderNote(note), ...gap]);
  const peak = samples.reduce((max, value) => Math.max(max, Math.abs(value)));
  return samples.map(value => (value / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((value, index) =>
    data.writeInt16LE(Math.round(value * 0x7fff), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, notes] of Object.entries(TONES)) {
  const wav = encodeWav(renderTone(notes));
  for (const directory of [TONE_DIRECTORY, ANDROID_TONE_DIRECTORY]) {
    writeFileSync(path.join(directory, `${name}.wav`), wav);
  }
}
