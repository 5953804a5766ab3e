/* The script sets --court-aspect-ratio. The court leaves enough height for the controls. */
.play {
  --caption-height: 3rem;
  --court-max-height: max(100svh - 17rem - var(--caption-height), 240px);
  --court-max-width: calc(var(--court-max-height) * var(--court-aspect-ratio));
  max-width: 960px;
  margin: 0 auto;
}

header {
  display: flex;
  align-items: center;
  padding: 8px 16px 6px;
}

header div {
  flex: 1;
  min-width: 0;
  margin-right: 8px;
}

header .icon-button {
  margin-left: -16px;
}

header .overline {
  display: flex;
  white-space: pre;
}

header bdi {
  overflow: hidden;
  text-overflow: ellipsis;
}

.court {
  position: relative;
  width: min(100% - 8px, var(--court-max-width));
  aspect-ratio: var(--court-aspect-ratio);
  margin: 0 auto;
  overflow: hidden;
  border-radius: 12px;
  cursor: pointer;
  user-select: none;
}

.court > * {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Each token and name is its own compositor layer, so moving it needs no layout or paint. */
[data-token] {
  position: absolute;
  overflow: visible;
  transform-origin: 0 0;
  will-change: transform;
}

.panel {
  padding: 10px 16px 0;
}

.option-choice {
  display: flex;
  align-items: center;
  gap: 12px;
  white-space: nowrap;
}

.narration .overline {
  min-height: 1.125rem;
  margin-top: 6px;
}

/* A fixed number of 1.5rem lines, so the controls stay in position. The script scrolls it. */
.caption {
  position: relative;
  height: var(--caption-height);
  overflow-y: auto;
  color: var(--foreground-secondary);
  font: var(--title) var(--font-family);
}

/* A stroke makes the text heavier without changing its line breaks. */
.caption .current {
  -webkit-text-stroke: 0.4px;
  color: var(--foreground);
}

.notes {
  display: grid;
  color: var(--foreground-secondary);
  font: var(--paragraph) var(--font-family);
}

.notes p {
  grid-area: 1 / 1;
  max-height: 20svh;
  overflow-y: auto;
  white-space: pre-line;
}

.notes :not(.current) {
  visibility: hidden;
}

/* For screen readers only. */
.announcement {
  position: fixed;
  clip-path: inset(50%);
}

.extras {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px 12px;
  margin-top: 8px;
}

.legend li {
  display: flex;
  align-items: center;
  gap: 3px;
  color: var(--foreground-secondary);
  font: var(--footnote) var(--font-family);
}

.legend svg {
  width: 24px;
}

@media (max-height: 600px) {
  .chips-heading {
    display: none;
  }
}

@media (min-height: 640px), (orientation: landscape) and (min-height: 360px) {
  .play {
    --caption-height: 4.5rem;
  }
}

@media (min-height: 800px) {
  .play {
    --caption-height: 6rem;
  }
}

@media (orientation: landscape) {
  .play {
    --court-max-height: calc(100svh - 8px);
    display: grid;
    grid-template:
      'court header' auto
      'court panel' 1fr
      / minmax(0, calc(var(--court-max-width) + 8px)) min(23.5rem, 52vw);
    justify-content: center;
    max-width: none;
  }

  .court {
    position: sticky;
    top: 4px;
    grid-area: court;
    align-self: start;
  }

  .panel {
    padding-top: 0;
  }
}

@media (orientation: landscape) and (min-height: 600px) {
  .play {
    --court-max-height: min(100svh - 104px, 680px);
    --caption-height: 7.5rem;
    padding: 24px 16px 0;
  }
}
