/** The entry of the bundle that JavaScriptCore runs. */

import { openEngine } from '../engine';
import { createEmbeddedApi } from './bridge';

Object.assign(globalThis, { RomanianKeyboard: createEmbeddedApi(openEngine) });
