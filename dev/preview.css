/* What the phone does natively and react-native-web lacks. */

textarea {
  field-sizing: content;
}

textarea:focus,
input:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

[data-testid='ruled-lines'] {
  background: linear-gradient(transparent 27px, var(--separator) 27px) 0 0 / 100% 28px;
}

/* Switch, at the size that it has on iOS. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: var(--switchThumb) !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
