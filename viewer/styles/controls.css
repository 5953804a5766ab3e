.controls {
  position: sticky;
  bottom: 0;
  padding-bottom: 8px;
  background: var(--background);
}

/* The inputs serve the keyboard and screen readers. Their siblings draw them. */
input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.scrubber {
  position: relative;
  display: flex;
  align-items: center;
  gap: 3px;
  height: 44px;
  cursor: pointer;
  touch-action: pan-y;
  user-select: none;
}

.scrubber input {
  pointer-events: none;
}

.scrubber:has(:focus-visible)::after {
  content: '';
  position: absolute;
  inset: 14px -5px;
  border-radius: 8px;
  outline: var(--focus-outline);
}

/* One segment per scene. The script sets --progress. */
.scrubber span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: linear-gradient(to right, var(--brand) var(--progress), var(--input-outline) 0);
}

.transport {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  margin-left: -8px;
}

.icon-button {
  padding: 10px;
  border-radius: 50%;
}

.icon-button svg {
  width: 24px;
  height: 24px;
  fill: currentColor;
}

.icon-button[aria-disabled='true'] {
  opacity: 0.3;
  cursor: default;
}

.play-button {
  background: var(--accent);
  color: var(--card);
}

.play-button svg {
  width: 28px;
  height: 28px;
}

.speeds {
  display: flex;
  flex: 1;
  max-width: 10.5rem;
  margin-left: auto;
  border-radius: 8px;
  background: var(--control);
  color: var(--foreground-secondary);
  font: 600 var(--paragraph) var(--font-family);
}

.speeds label {
  position: relative;
  display: grid;
  flex: 1;
  min-width: 44px;
  min-height: 44px;
}

.speeds span {
  display: grid;
  place-items: center;
  margin: 3px;
  border: 1px solid transparent;
  border-radius: 6px;
}

.speeds :checked + span {
  border-color: var(--divider);
  background: var(--card);
  color: var(--foreground);
}

.speeds :focus-visible + span {
  outline: var(--focus-outline);
}
