// Makes src/assets/sounds/sos_alarm.wav: npm run alarm -w app
import { writeFile } from 'node:fs/promises';
import wavefile from 'wavefile';
import { ALARM_REPEAT_MS } from '../../core/src/sos/rules';

const RATE = 8000;
const PEAK = 32_000;
/** It ends just before the server's next push starts it again. */
const SECONDS = ALARM_REPEAT_MS / 1000 - 1;
const WHOOP_SECONDS = 0.5;
const SOUNDING_SECONDS = 0.44;
const FADE_SECONDS = 0.005;
/** With its third harmonic, this is where phone speakers and ears are both at their best. */
const [LOW_HZ, HIGH_HZ] = [750, 1300];

/** A rising whoop, close to a square wave for loudness, faded so that it does not click. */
function sampleAt(seconds: number): number {
  const t = seconds % WHOOP_SECONDS;
  const phase = 2 * Math.PI * t * (LOW_HZ + ((HIGH_HZ - LOW_HZ) * t) / (2 * SOUNDING_SECONDS));
  const level = Math.max(0, Math.min(1, t / FADE_SECONDS, (SOUNDING_SECONDS - t) / FADE_SECONDS));
  return (level * (Math.sin(phase) + Math.sin(3 * phase) / 3)) / 0.943;
}

const samples = Array.from({ length: RATE * SECONDS }, (_, index) =>
  Math.round(PEAK * sampleAt(index / RATE)),
);
const wav = new wavefile.WaveFile();
wav.fromScratch(1, RATE, '16', samples);
await writeFile(new URL('../src/assets/sounds/sos_alarm.wav', import.meta.url), wav.toBuffer());
