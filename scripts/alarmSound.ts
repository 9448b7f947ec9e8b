// Writes assets/sounds/alarm.wav: npx tsx scripts/alarmSound.ts
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 3;
const PULSE = 0.16;
const FADE = 0.015;
/** Three pulses, then two, as start in seconds and pitch in hertz. The silence before them hides a browser's trial run. */
const PULSES = [
  [0.3, 784],
  [0.52, 988],
  [0.74, 1175],
  [1.2, 1175],
  [1.42, 1568],
] as const;
/** Overtones carry on a small speaker and make the sound easy to locate. */
const OVERTONES = [0.55, 0.25, 0.12, 0.08];

function sampleAt(time: number): number {
  const pulse = PULSES.find(([start]) => time >= start && time < start + PULSE);
  if (!pulse) return 0;
  const [into, pitch] = [time - pulse[0], pulse[1]];
  const envelope = Math.min(1, into / FADE, (PULSE - into) / FADE);
  return (
    envelope * OVERTONES.reduce((sum, level, n) => sum + level * Math.sin(2 * Math.PI * pitch * (n + 1) * into), 0)
  );
}

const samples = Buffer.alloc(RATE * SECONDS * 2);
for (let n = 0; n < RATE * SECONDS; n += 1) samples.writeInt16LE(Math.round(sampleAt(n / RATE) * 32_767), n * 2);

const uint32 = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
const uint16 = (value: number): Buffer => Buffer.from(Uint16Array.of(value).buffer);
const chunk = (name: string, ...parts: Buffer[]): Buffer =>
  Buffer.concat([Buffer.from(name), uint32(Buffer.concat(parts).length), ...parts]);

const monoPcm16 = chunk('fmt ', uint16(1), uint16(1), uint32(RATE), uint32(RATE * 2), uint16(2), uint16(16));
writeFileSync('assets/sounds/alarm.wav', chunk('RIFF', Buffer.from('WAVE'), monoPcm16, chunk('data', samples)));
