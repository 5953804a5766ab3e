import { getElement } from './getElement';
import type { Playback } from './playback';

const PLAY_ICON = 'M8 5v14l11-7z';
const PAUSE_ICON = 'M6 5h4v14H6zm8 0h4v14h-4z';
const REPLAY_ICON = 'M12 5V1L7 6l5 5V7a6 6 0 1 1-6 6H4a8 8 0 1 0 8-8';

export function mountControls(playback: Playback): void {
  const previousButton = getElement('previous-scene', HTMLElement);
  const nextButton = getElement('next-scene', HTMLElement);
  const toggleButton = getElement('toggle-playback', HTMLElement);
  const toggleIcon = getElement('toggle-playback-icon', SVGElement);

  previousButton.addEventListener('click', () => playback.seekPreviousScene());
  nextButton.addEventListener('click', () => playback.seekNextScene());
  toggleButton.addEventListener('click', () => playback.togglePlaying());
  getElement('speeds', HTMLElement).addEventListener('change', ({ target }) => {
    if (target instanceof HTMLInputElement) playback.speed = Number(target.value);
  });
  document.addEventListener('keydown', (event) => handleShortcut(event, playback));

  playback.subscribe(() => {
    const isLastScene = playback.sceneIndex === playback.timeline.scenes.length - 1;
    // Unlike `disabled`, `aria-disabled` leaves the keyboard focus on the button.
    previousButton.setAttribute('aria-disabled', String(playback.timeMs === 0));
    nextButton.setAttribute('aria-disabled', String(isLastScene));
    toggleButton.setAttribute('aria-label', playback.isPlaying ? 'Pause' : 'Play');
    toggleIcon.setAttribute('d', getToggleIcon(playback));
  });
}

function getToggleIcon({ isPlaying, isAtEnd }: Playback): string {
  if (isPlaying) return PAUSE_ICON;
  return isAtEnd ? REPLAY_ICON : PLAY_ICON;
}

/** A focused button keeps Space for itself, and a focused input keeps the arrow keys. */
function handleShortcut(event: KeyboardEvent, playback: Playback): void {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  if (event.key === ' ' && !(event.target instanceof HTMLButtonElement)) {
    event.preventDefault();
    playback.togglePlaying();
  }
  if (event.target instanceof HTMLInputElement) return;
  if (event.key === 'ArrowLeft') playback.seekPreviousScene();
  if (event.key === 'ArrowRight') playback.seekNextScene();
}
