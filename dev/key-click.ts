import type { KeySound } from '../src/keyboard';

const FREQUENCIES_HZ: Record<KeySound, number> = { letter: 1500, delete: 1100, modifier: 800 };
const DURATION_SECONDS = 0.025;

// Created on the first click: browsers allow audio only after a user gesture.
let audioContext: AudioContext | undefined;

/** Stands in for iOS's keyboard clicks with a short decaying tone. */
export function playKeyClick(sound: KeySound): void {
  audioContext ??= new AudioContext();
  const startTime = audioContext.currentTime;
  const endTime = startTime + DURATION_SECONDS;

  const envelope = new GainNode(audioContext);
  envelope.gain.setValueAtTime(0.15, startTime).exponentialRampToValueAtTime(0.001, endTime);
  const oscillator = new OscillatorNode(audioContext, { frequency: FREQUENCIES_HZ[sound] });
  oscillator.connect(envelope).connect(audioContext.destination);
  oscillator.start(startTime);
  oscillator.stop(endTime);
}
