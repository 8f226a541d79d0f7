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

/* Inter, where installed, is closer to the widths of the iOS font than a Linux default is. */
div[dir='auto']:where(:not([style*='Georgia'])),
input,
textarea {
  font-family: -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif !important;
}

/* On Linux, a text font can come first and draw some emoji in monochrome. */
[data-testid^='emoji-'] > div {
  font-family: 'Apple Color Emoji', 'Segoe UI Emoji', 'Noto Color Emoji', sans-serif !important;
}

/* Linux has no Georgia, and would fall back to a sans-serif font. */
@font-face {
  font-family: Georgia;
  src:
    local('Georgia'), local('Gelasio Regular'), local('Noto Serif Regular'), local('DejaVu Serif');
}
