import { expect, it } from 'vitest';
import { Simulator, startEmbeddedKeyboard, Typist } from '../../tools/simulator';
import { openEngine } from '../engine';
import type { EmbeddedApi } from './api';
import { createEmbeddedApi } from './bridge';

function startBridge(): { api: EmbeddedApi; simulator: Simulator } {
  const api = createEmbeddedApi(openEngine);
  return { api, simulator: new Simulator((options) => startEmbeddedKeyboard(api, options)) };
}

it.each([null, new ArrayBuffer(64)])(
  'reports that the dictionary %o did not open',
  (dictionary) => {
    expect(createEmbeddedApi(openEngine).loadDictionary(dictionary)).toBe('false');
  },
);

it('sends no part of an unchanged scene', () => {
  expect(startBridge().api.step('{"type":"wake","time":0}')).toBe(
    '{"scene":{},"effects":[],"wakeAt":null}',
  );
});

it.each([
  'secret',
  'null',
  '{"type":"toString","time":0}',
  '{"type":"wake"}',
  '{"type":"touchDown","time":0,"id":1,"x":null,"y":0}',
  '{"type":"touchMove","time":0,"id":1,"x":1e300,"y":0}',
  '{"type":"textChanged","time":0,"text":{"before":"secret"}}',
  '{"type":"settings","time":0,"settings":{"theme":"blue"}}',
])('rejects the event %s without quoting it, and keeps working', (event) => {
  const { api, simulator } = startBridge();
  expect(() => api.step(event)).toThrow(
    /^The argument "event" (is not JSON|does not match its type)\.$/,
  );
  new Typist(simulator).typeText('da');
  expect(simulator.text).toBe('da');
});

it.each([
  '',
  'unknown:x',
  'showLayer:x',
  'insertEmoji:x',
  'toggleSetting:theme',
  'moveCursor:x',
  'typeCharacter:\ud83d',
])('ignores the action %j', (action) => {
  const output = startBridge().api.step(JSON.stringify({ type: 'action', time: 0, action }));
  expect(JSON.parse(output)).toEqual({ scene: {}, effects: [], wakeAt: null });
});
