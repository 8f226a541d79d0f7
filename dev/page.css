/* As on iOS: labels cannot be selected, and the caret alone marks the focused field. */
body {
  -webkit-user-select: none;
  user-select: none;
}

input,
textarea {
  -webkit-user-select: text;
  user-select: text;
  outline: none;
}

/* iOS overlays its scroll indicators, so a list's frame has no room for a scroll bar. */
[data-testid='keyboard-list'] {
  scrollbar-width: none;
}
