/* The script sets --court-aspect-ratio. The court leaves enough height for the controls. */
.play {
  --court-max-height: max(100svh - 16rem, 300px);
  --court-max-width: calc(var(--court-max-height) * var(--court-aspect-ratio));
  max-width: 720px;
  margin: 0 auto;
}

.play header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px 10px;
}

.badge {
  padding: 3px 9px;
  border-radius: 1rem;
  background: var(--brand-soft);
  color: var(--brand);
  font: 600 var(--footnote) var(--font-family);
}

.badge[data-format='FIVE'] {
  background: var(--warning-soft);
  color: var(--warning);
}

.court {
  position: relative;
  width: min(100% - 8px, var(--court-max-width));
  aspect-ratio: var(--court-aspect-ratio);
  margin: 0 auto;
  user-select: none;
}

.court svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Its own compositor layer, so that moving a token does not repaint the court and the drawings. */
.token-layer {
  will-change: transform;
  text-rendering: geometricPrecision;
}

.panel {
  padding: 10px 16px 0;
}

.scene-counter {
  color: var(--foreground-secondary);
  font: var(--overline) var(--font-family);
}

/* All the notes share one cell, so the controls stay in position when the scene changes. */
.notes {
  display: grid;
}

.notes p {
  grid-area: 1 / 1;
  max-height: 26svh;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 4px;
  max-width: 26rem;
  margin: 4px auto 0;
  color: var(--foreground-secondary);
  font: var(--footnote) var(--font-family);
}

.legend li {
  display: flex;
  align-items: center;
  gap: 3px;
}

.legend svg {
  width: min(28px, 6.5vmin);
}

@media (orientation: landscape) {
  main {
    display: grid;
    align-items: center;
  }

  .play {
    --court-max-height: calc(100svh - 16px);
    display: grid;
    grid-template:
      'court header' auto
      'court panel' auto
      / minmax(0, calc(var(--court-max-width) + 8px)) min(22rem, 56vw);
    justify-content: center;
    max-width: none;
    margin: 0;
    padding: 8px 4px;
  }

  .play header {
    align-self: end;
    padding-block: 0;
  }

  .court {
    grid-area: court;
    align-self: center;
  }
}

@media (orientation: landscape) and (min-height: 540px) {
  .play {
    --court-max-height: min(100svh - 104px, 860px);
    column-gap: 16px;
    padding: 32px 16px 0 28px;
  }

  .play h1 {
    font: 600 var(--heading-lg) var(--font-family);
  }
}
