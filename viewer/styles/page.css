@font-face {
  font-family: Barlow;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf');
}

@font-face {
  font-family: Barlow;
  font-weight: 600 700;
  font-display: swap;
  src: url('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:root {
  --focus-outline: 2px solid var(--brand);
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

:where(:focus-visible) {
  outline: var(--focus-outline);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  min-height: 100svh;
  background: var(--background);
  color: var(--foreground);
  --font-family: system-ui, sans-serif;
  font: var(--heading-sm) var(--font-family);
  overflow-wrap: anywhere;
}

/* A browser downloads a font on first use, so the fonts never compete with the play's request. */
body.has-content {
  --font-family: Barlow, system-ui, sans-serif;
}

h1 {
  font: 600 var(--heading-md) var(--font-family);
  outline: none;
}

svg {
  display: block;
}

a,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

a:active,
button:active {
  opacity: 0.6;
}

.link {
  padding: 12px 0;
  color: var(--brand);
  font: 600 var(--paragraph) var(--font-family);
}

.overline {
  color: var(--foreground-secondary);
  font: var(--overline) var(--font-family);
}

footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 5px;
  width: min(100%, 960px);
  min-height: 56px;
  margin: 0 auto;
  padding: 4px 16px 8px;
  color: var(--foreground-secondary);
  font: var(--overline) var(--font-family);
}

footer p {
  width: 100%;
}

footer span {
  flex: auto;
}

.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  height: 100%;
  padding: 16px;
  text-align: center;
}

.message p {
  max-width: 20rem;
  color: var(--foreground-secondary);
}

.spinner {
  width: 32px;
  height: 32px;
  border: 3px solid var(--divider);
  border-top-color: var(--brand);
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.retry-button {
  margin-top: 12px;
  padding: 13px 48px;
  border-radius: 8px;
  background: var(--brand);
  color: var(--card);
}
