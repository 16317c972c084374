import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const SECONDS = 1.4;
/** A rising G major chord. */
const NOTES = [
  { hertz: 784, at: 0 },
  { hertz: 988, at: 0.14 },
  { hertz: 1175, at: 0.28 },
];

/** A struck bar: a quick attack, a long decay, and an overtone that dies sooner. */
function strike(hertz: number, time: number): number {
  if (time < 0) return 0;
  const tone = (multiple: number, decay: number): number =>
    Math.sin(2 * Math.PI * hertz * multiple * time) * Math.exp(-decay * time);
  return Math.min(time / 0.004, 1) * (tone(1, 5) + 0.2 * tone(4, 16));
}

/** Mono 16-bit PCM, which both iOS and Android play as a notification's sound. */
function toWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Length of the format block
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28); // Bytes a second
  wav.writeUInt16LE(2, 32); // Bytes a sample
  wav.writeUInt16LE(16, 34); // Bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2);
  });
  return wav;
}

export function writeChime(): void {
  const samples = Array.from({ length: Math.round(RATE * SECONDS) }, (_, n) =>
    NOTES.reduce(
      (sum, { hertz, at }) => sum + 0.45 * strike(hertz, n / RATE - at),
      0,
    ),
  );
  writeFileSync('assets/chime.wav', toWav(samples));
}
