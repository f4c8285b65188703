// Synthesises the printer's two sounds into the app's assets. Run by hand: npx tsx scripts/make-printer-sounds.ts
import { writeFileSync } from "node:fs";

import wavefile from "wavefile";

import { MOST_STEPS, MOVING_SHARE, STEP_MS } from "@/src/features/receipts/printing/feed";
import { seededRandom } from "@route-receipt/workout";

const SAMPLE_RATE = 22_050;
const random = seededRandom("printer");
const noise = (): number => random() * 2 - 1;

/** A two-pole resonator: the ring of a plastic case or a steel blade when something strikes it. */
function resonator(frequencyHz: number, bandwidthHz: number): (input: number) => number {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE);
  let last = 0;
  let beforeLast = 0;
  return (input) => {
    [beforeLast, last] = [
      last,
      (1 - radius) * input + feedback * last - radius * radius * beforeLast,
    ];
    return last;
  };
}

/** A stepper motor is a train of clicks, one for each step, coloured by the case around it. */
function stepperMotor(): (stepsPerSecond: number) => number {
  const rings = [resonator(620, 160), resonator(1750, 300), resonator(3300, 500)];
  let phase = 0;
  return (stepsPerSecond) => {
    phase += stepsPerSecond / SAMPLE_RATE;
    const click = phase >= 1 ? 6 + 2 * noise() : 0;
    phase %= 1;
    return rings.reduce((sum, ring) => sum + ring(click), 0);
  };
}

function feed(): (seconds: number) => number {
  const motor = stepperMotor();
  const head = resonator(5200, 2400);
  const darkness = Array.from({ length: MOST_STEPS + 1 }, random);
  return (seconds) => {
    const step = (seconds * 1000) / STEP_MS;
    const isMoving = step % 1 < MOVING_SHARE;
    // A dark line draws more current, so the motor slows and the head hisses more.
    const load = darkness[Math.floor(step)];
    return (
      motor(isMoving ? 880 - 130 * load : 330) * (isMoving ? 1 : 0.45) +
      head(noise()) * (isMoving ? 0.12 : 0.25 + 0.35 * load)
    );
  };
}

function cut(): (seconds: number) => number {
  const motor = stepperMotor();
  const paper = resonator(4300, 3000);
  const blade = resonator(2500, 120);
  const body = resonator(190, 70);
  const strike = (seconds: number, at: number, fadeSeconds: number): number =>
    seconds < at ? 0 : Math.exp((at - seconds) / fadeSeconds);
  return (seconds) =>
    motor(seconds < 0.26 ? 1350 - 1900 * seconds : 0) * 0.3 +
    paper(noise()) * 1.6 * strike(seconds, 0.05, 0.04) +
    blade(noise() * 14 * (strike(seconds, 0.11, 0.003) + 0.5 * strike(seconds, 0.25, 0.002))) +
    body(noise() * 9 * strike(seconds, 0.11, 0.006));
}

function writeSound(name: string, lengthMs: number, sampleAt: (seconds: number) => number): void {
  const count = Math.round((lengthMs / 1000) * SAMPLE_RATE);
  const samples = Array.from(
    { length: count },
    (_, index) => sampleAt(index / SAMPLE_RATE) * Math.min(1, index / 100, (count - index) / 400),
  );
  const peak = samples.reduce((loudest, sample) => Math.max(loudest, Math.abs(sample)), 0);
  const wave = new wavefile.WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE,
    "16",
    samples.map((sample) => Math.round((sample / peak) * 0.6 * 32767)),
  );
  writeFileSync(
    new URL(`../apps/mobile/assets/sounds/${name}.wav`, import.meta.url),
    wave.toBuffer(),
  );
}

writeSound("feed", MOST_STEPS * STEP_MS, feed());
writeSound("cut", 400, cut());
