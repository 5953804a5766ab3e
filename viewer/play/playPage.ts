import { ARROW_LEGEND } from '@/domain/actions/drawingTypes';
import { buildArrowIcon } from '@/domain/diagram/arrowShapes';
import { renderDiagram } from '@/domain/diagram/svgMarkup';
import { FORMAT_LABELS } from '@/domain/format';
import { type Clock, seekClock, switchOption } from '@/domain/playback/clock';
import type { PlayContent } from '@/domain/schemas/play';

import { addChipListener, drawChoices } from './choices';
import { connectControls } from './controls';
import { drawCourt, findPlayerKeyAt } from './court';
import { Playback } from './playback';
import { createPresentation, portraitQuery } from './presentation';
import { getParameter, type ParameterChanges, replaceAddress } from '../address';
import { addClickListener, setMarkup, setText, setVisible, showSection } from '../dom';

export interface PlayPage {
  showPlay(play: PlayContent): void;
  stopPlayback(): void;
}

/** Explains only the arrows that the play uses. */
function renderLegend({ scenes }: PlayContent): string[] {
  const usedTypes = scenes.flatMap(({ drawings }) => drawings.map(({ type }) => type));
  return ARROW_LEGEND.filter(({ type }) => usedTypes.includes(type)).map(({ type, label }) => {
    const icon = renderDiagram(buildArrowIcon(type, 'currentColor'));
    return `<li><div aria-hidden="true">${icon}</div>${label}</li>`;
  });
}

/** Connects the page's controls, which then serve each play that it shows. */
export function createPlayPage(): PlayPage {
  const playback = new Playback();
  let publishedPlay: PlayContent | null = null;

  function drawPage(clock = playback.clock): void {
    if (!publishedPlay) return;
    const presentation = createPresentation(publishedPlay);
    const { durationMs, scenes } = presentation.timeline;
    setVisible('controls', durationMs > 0);
    setMarkup('segments', '<span></span>'.repeat(scenes.length));
    drawCourt(presentation);
    drawChoices(presentation);
    playback.setPresentation(presentation, clock);
  }

  function applyChoice(changes: ParameterChanges, clock?: Clock): void {
    replaceAddress(changes);
    drawPage(clock);
  }

  function toggleChoice(name: keyof ParameterChanges, value: string): void {
    applyChoice({ [name]: getParameter(name) === value ? '' : value });
  }

  connectControls(playback);
  addClickListener('mirror', () => toggleChoice('mirror', '1'));
  addClickListener('hide-defence', () => toggleChoice('hideDefence', '1'));
  addChipListener('players', (player) => applyChoice({ player }));
  addChipListener('options', (option) => {
    const { presentation, clock } = playback;
    if (!presentation) return;
    const { play, timeline } = presentation;
    const optionId = play.options[Number(option) - 1]?.id;
    applyChoice({ option }, switchOption(clock, play, timeline, optionId));
  });
  addClickListener('court', (event) => {
    const { presentation, clock } = playback;
    if (presentation) toggleChoice('player', findPlayerKeyAt(presentation, clock.timeMs, event));
  });
  portraitQuery.addEventListener('change', () => drawPage());

  return {
    showPlay(play): void {
      publishedPlay = play;
      showSection('play', play.name);
      setText('play-context', FORMAT_LABELS[play.format]);
      setMarkup('legend', renderLegend(play));
      drawPage(seekClock(playback.clock, 0));
    },
    stopPlayback(): void {
      publishedPlay = null;
      playback.setPresentation(null, playback.clock);
    },
  };
}
