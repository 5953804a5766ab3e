import { ARROW_LEGEND, isArrowType } from '@/domain/actions/drawingTypes';
import { buildArrowIcon } from '@/domain/diagram/arrowShapes';
import { renderDiagram } from '@/domain/diagram/svgMarkup';
import { FORMAT_LABELS } from '@/domain/format';
import { buildTimeline } from '@/domain/playback/buildTimeline';
import type { PlaySnapshot, SceneSnapshot } from '@/domain/schemas/play';

import { getElement } from './getElement';
import { mountControls } from './mountControls';
import { mountCourt } from './mountCourt';
import { mountScrubber } from './mountScrubber';
import { Playback } from './playback';

export function mountPlay(play: PlaySnapshot): void {
  const playback = new Playback(buildTimeline(play));
  mountHeader(play);
  mountCourt(play, playback);
  mountCaption(play, playback);
  if (play.scenes.some(hasArrows)) mountLegend();

  if (playback.timeline.durationMs > 0) {
    mountScrubber(playback);
    mountControls(playback);
  } else {
    getElement('controls', HTMLElement).hidden = true;
  }
}

function mountHeader({ name, format }: PlaySnapshot): void {
  document.title = `${name} · Pindown`;
  getElement('play-name', HTMLElement).textContent = name;
  const badge = getElement('format', HTMLElement);
  badge.textContent = FORMAT_LABELS[format];
  badge.dataset.format = format;
}

function mountCaption({ scenes }: PlaySnapshot, playback: Playback): void {
  const sceneCounter = getElement('scene-counter', HTMLElement);
  sceneCounter.hidden = scenes.length === 1;
  const notes = scenes.map(({ note }) =>
    Object.assign(document.createElement('p'), { textContent: note, dir: 'auto' }),
  );
  getElement('notes', HTMLElement).append(...notes);

  playback.subscribeToScene(() => {
    sceneCounter.textContent = playback.sceneLabel;
    notes.forEach((note, index) => {
      note.style.visibility = index === playback.sceneIndex ? 'visible' : 'hidden';
    });
  });
}

function hasArrows({ drawings }: SceneSnapshot): boolean {
  return drawings.some(({ type }) => isArrowType(type));
}

function mountLegend(): void {
  getElement('legend', HTMLElement).innerHTML = ARROW_LEGEND.map(({ type, label }) => {
    const icon = renderDiagram(buildArrowIcon(type, 'currentColor'));
    return `<li><span aria-hidden="true">${icon}</span>${label}</li>`;
  }).join('');
}
