import type { KeyboardInput } from '../../keyboard';

/** Must keep its identity between renders, or every memoized element renders again. */
export type InputHandler = (input: KeyboardInput) => void;
