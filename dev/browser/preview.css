/* Removes what a browser draws and a phone does not. */

.__expo_fast_refresh {
  display: none !important;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
