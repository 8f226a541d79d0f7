let isEnabled = false;

export async function isKeyboardEnabled(): Promise<boolean> {
  return isEnabled;
}

/** Stands in for a visit to the app's page in iOS Settings. */
export async function openSystemSettings(): Promise<void> {
  isEnabled = confirm(
    'On an iPhone or iPad, this opens Settings.\n\nPretend that you turned the keyboard on?',
  );
  // AppState derives its events from this one, so the app sees a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
