/** Text that the host hands to the keyboard, and that the keyboard may show or insert. */

import { expect, it } from 'vitest';
import { startScenario } from './harness';

it('shows a cedilla from a physical key as comma-below in the emoji search', () => {
  const { simulator } = startScenario();
  simulator.sendEvent({ type: 'action', action: 'startSearch:' });
  simulator.sendEvent({ type: 'hardwareKey', key: '\u015f' });
  expect(simulator.scene.bar.map(({ label }) => label).join('')).toContain('\u0219');
});

it('drops a lone surrogate from a text replacement', () => {
  const { simulator, typist } = startScenario();
  simulator.sendEvent({
    type: 'lexicon',
    entries: [{ userInput: 'pp', documentText: 'pup\ud83d' }],
  });
  typist.typeText('pp ');
  expect(simulator.text).toBe('pup ');
});
