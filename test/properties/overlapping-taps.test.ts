import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startScenario } from '../scenarios/harness';
import { assertProperty } from './support/assert-property';
import { environment } from './support/host-arbitraries';

const tap = fc.record({
  letter: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
  delayMs: fc.integer({ min: 1, max: 200 }),
  // Shorter than a long press.
  durationMs: fc.integer({ min: 1, max: 340 }),
});

it('types every tap in touch-down order, however the taps overlap', () => {
  assertProperty(
    100,
    fc.property(environment, fc.array(tap, { minLength: 2 }), (screen, taps) => {
      const { simulator, typist } = startScenario({ environment: screen });
      let downTime = simulator.time;
      const events = taps.flatMap(({ letter, delayMs, durationMs }, id) => {
        const touch = { id, ...typist.locateElement(`key-${letter}`) };
        downTime += delayMs;
        return [
          { ...touch, type: 'touchDown' as const, time: downTime },
          { ...touch, type: 'touchUp' as const, time: downTime + durationMs },
        ];
      });
      for (const event of events.sort((first, second) => first.time - second.time)) {
        simulator.advanceTime(event.time - simulator.time);
        simulator.sendEvent(event);
      }
      expect(simulator.text).toBe(taps.map(({ letter }) => letter).join(''));
    }),
  );
});
