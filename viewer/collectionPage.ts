import { resolveSceneForPicture } from '@/domain/actions/resolvePlay';
import { getItem } from '@/domain/arrays';
import { createFittedView } from '@/domain/diagram/fittedView';
import { buildSceneDiagram } from '@/domain/diagram/sceneDiagram';
import { escapeMarkup, renderDiagram } from '@/domain/diagram/svgMarkup';
import { getThumbnailSceneIndex } from '@/domain/playbook/playList';
import type { CollectionSnapshot } from '@/domain/schemas/collection';
import type { PlayContent } from '@/domain/schemas/play';

import { addHistoryListener, buildAddress, getParameter } from './address';
import { addClickListener, getElement, setMarkup, setText, setVisible, showSection } from './dom';
import type { PlayPage } from './play/playPage';

function renderPlayCard(play: PlayContent, playIndex: number): string {
  const resolved = resolveSceneForPicture(play, getItem(play.scenes, getThumbnailSceneIndex(play)));
  const view = createFittedView(play, [resolved], { isThumbnail: true, isCropped: true });
  const address = escapeMarkup(buildAddress({ play: playIndex + 1 }));
  return (
    `<li><a href="${address}"><div aria-hidden="true">${renderDiagram(buildSceneDiagram(resolved, view))}</div>` +
    `<h2 dir="auto">${escapeMarkup(play.name)}</h2></a></li>`
  );
}

/** Shows the list of plays, or the play that the address names. */
export function showCollection({ name, plays }: CollectionSnapshot, playPage: PlayPage): void {
  function showAddress(): void {
    const playNumber = Number(getParameter('play'));
    const play = plays[playNumber - 1];
    if (play) {
      playPage.showPlay(play);
      setMarkup(
        'play-context',
        `<bdi>${escapeMarkup(name)}</bdi> · ${playNumber} of ${plays.length}`,
      );
      setVisible('next-play', playNumber < plays.length);
    } else {
      playPage.stopPlayback();
      showSection('collection', name);
      setText('play-count', plays.length === 1 ? '1 play' : `${plays.length || 'No'} plays`);
      setMarkup('play-list', plays.map(renderPlayCard));
    }
  }

  function openAddress(address: string): void {
    history.pushState(null, '', address);
    showAddress();
    // Scrolls to the top, and makes a screen reader read the new title.
    getElement(getParameter('play') ? 'play-title' : 'collection-title').focus();
  }

  setVisible('all-plays', true);
  addClickListener('all-plays', () => openAddress(buildAddress({ play: '', option: '' })));
  addClickListener('next-play', () =>
    openAddress(buildAddress({ play: Number(getParameter('play')) + 1, option: '' })),
  );
  addClickListener('play-list', (event) => {
    const link = event.target instanceof Element && event.target.closest('a');
    if (!link || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    openAddress(link.href);
  });
  addHistoryListener(showAddress);
  showAddress();
}
