* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A modal's focus trap focuses its first element, which a phone does not outline. Text fields draw their own border. */
input,
textarea,
[tabindex='-1'],
[aria-modal='true'] :focus {
  outline: none;
}

/* A phone lets a field shrink below the browser's intrinsic width of 20 characters. */
input,
textarea {
  min-width: 0;
}

img {
  -webkit-user-drag: none;
}

body {
  -webkit-font-smoothing: antialiased;
}

/* A multiline field grows with its text, as it does on the phone. */
textarea {
  field-sizing: content;
}

/* React Native Web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
