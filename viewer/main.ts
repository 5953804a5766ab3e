import { createCourtView } from '@/domain/court/courtView';
import { buildCourtShapes } from '@/domain/diagram/courtShapes';
import { renderDiagram } from '@/domain/diagram/svgMarkup';

import { fetchPlay } from './fetchPlay';
import { getElement } from './getElement';
import { mountPlay } from './mountPlay';

const SECTION_IDS = ['loading', 'not-found', 'load-error', 'play'] as const;

const ERROR_CAUSES = {
  networkError: 'Check your connection, then try again.',
  serverError: 'The server has a problem. Try again in a minute.',
};

function showSection(visibleId: (typeof SECTION_IDS)[number]): void {
  for (const id of SECTION_IDS) getElement(id, HTMLElement).hidden = id !== visibleId;
}

function renderEmptyCourt(): string {
  const view = createCourtView({ format: 'FIVE', courtSide: 'RIGHT' }, { isThumbnail: true });
  return renderDiagram({ ...view, shapes: buildCourtShapes(view) });
}

async function loadPlay(): Promise<void> {
  showSection('loading');
  const result = await fetchPlay(location.pathname);
  document.body.classList.add('has-response');

  if (result.kind === 'loaded') {
    mountPlay(result.play);
    showSection('play');
  } else if (result.kind === 'notFound') {
    document.title = 'Play not found · Pindown';
    getElement('empty-court', HTMLElement).innerHTML = renderEmptyCourt();
    showSection('not-found');
  } else {
    getElement('load-error-cause', HTMLElement).textContent = ERROR_CAUSES[result.kind];
    showSection('load-error');
  }
}

getElement('retry', HTMLElement).addEventListener('click', () => void loadPlay());
void loadPlay();
