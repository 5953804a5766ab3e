/* The row runs to the screen's edge, where a cut chip shows that it scrolls. */
.chips {
  position: relative;
  display: flex;
  flex: 1;
  gap: 6px;
  margin: 0 -16px 0 -4px;
  padding: 4px 16px 4px 4px;
  overflow-x: auto;
  scrollbar-width: none;
}

.chip {
  min-width: 52px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--input-outline);
  border-radius: 2rem;
  background: var(--card);
  white-space: nowrap;
}

.chips .chip {
  flex: 1 0 auto;
}

@media (pointer: fine) {
  .chips {
    flex-wrap: wrap;
  }
}

.controls {
  position: sticky;
  bottom: 0;
  margin: 0 -16px;
  padding: 0 16px 8px;
  background: var(--background);
}

.scrubber {
  position: relative;
  cursor: pointer;
  touch-action: pan-y;
  user-select: none;
}

/* The input serves the keyboard and screen readers. Its sibling draws it. */
.scrubber input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  pointer-events: none;
}

.scrubber div {
  display: flex;
  align-items: center;
  gap: 3px;
  height: 44px;
}

.scrubber :focus-visible + div span {
  outline: var(--focus-outline);
}

/* One segment per scene. The script sets --progress. */
.scrubber span {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  overflow: hidden;
  background: var(--input-outline);
}

.scrubber span::after {
  content: '';
  display: block;
  height: 100%;
  background: var(--brand);
  transform: scaleX(var(--progress));
  transform-origin: 0 0;
  will-change: transform;
}

.transport {
  display: flex;
  align-items: center;
  justify-content: space-between;
  max-width: 24rem;
  margin: -6px auto 0;
}

.icon-button {
  position: relative;
  min-width: 44px;
  min-height: 44px;
  border-radius: 2rem;
}

.icon-button svg {
  width: 24px;
  margin: auto;
  fill: currentColor;
}

.filled {
  background: var(--control);
}

.play-button {
  width: 60px;
  height: 60px;
  background: var(--accent);
  color: var(--card);
}

.play-button svg {
  width: 36px;
}

[aria-disabled='true'] {
  opacity: 0.3;
  cursor: default;
}

[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--card);
}
