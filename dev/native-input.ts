/** Removes differences between a browser's input handling and that of iOS. */
export function emulateNativeInput(): void {
  document.addEventListener('mousedown', preserveFocus, { capture: true });
  document.addEventListener('touchend', suppressSyntheticClick, { capture: true });
  document.addEventListener('keydown', preventBlurOnSubmit, { capture: true });
  document.addEventListener('selectionchange', revealTrailingCaret);
}

/** A press on another view does not blur the text field. */
function preserveFocus(event: MouseEvent): void {
  if (!matchesTarget(event, 'input, textarea')) event.preventDefault();
}

/** A tap on a key does not also click whatever the key has just put in its place. */
function suppressSyntheticClick(event: TouchEvent): void {
  if (event.cancelable && matchesTarget(event, '[data-testid=touch-surface]'))
    event.preventDefault();
}

/** Return does not blur a single-line field. react-native-web ignores `submitBehavior`. */
function preventBlurOnSubmit(event: KeyboardEvent): void {
  if (event.key === 'Enter' && matchesTarget(event, 'input')) event.preventDefault();
}

/** The text field scrolls to text that is appended by code. */
function revealTrailingCaret(): void {
  const field = document.activeElement;
  if (!(field instanceof HTMLTextAreaElement) || field.value === '') return;
  if (field.selectionStart === field.value.length) field.scrollTop = field.scrollHeight;
}

function matchesTarget({ target }: Event, selector: string): boolean {
  return target instanceof Element && target.matches(selector);
}
