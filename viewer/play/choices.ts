import { getItem } from '@/domain/arrays';
import { escapeMarkup } from '@/domain/diagram/svgMarkup';

import type { Presentation } from './presentation';
import { getParameter } from '../address';
import { addClickListener, getElement, setAttribute, setMarkup, setVisible } from '../dom';

interface Chip {
  label: string;
  value: string | number;
  isSelected: boolean;
}

/** Replacing the chips would drop the keyboard focus, so it goes to the selected one. */
function drawChips(id: string, chips: Chip[]): void {
  const row = getElement(id);
  const hadFocus = row.contains(document.activeElement);
  setMarkup(
    id,
    chips.map(
      ({ label, value, isSelected }) =>
        `<button class="chip" value="${value}" aria-pressed="${isSelected}">${escapeMarkup(label)}</button>`,
    ),
  );
  const selectedChip = row.querySelector<HTMLElement>('[aria-pressed="true"]');
  if (hadFocus) selectedChip?.focus();
  else row.scrollLeft = (selectedChip?.offsetLeft ?? 0) - row.clientWidth * 0.8;
}

export function addChipListener(id: string, listener: (value: string) => void): void {
  addClickListener(id, ({ target }) => {
    if (target instanceof HTMLButtonElement) listener(target.value);
  });
}

export function drawChoices({ play, optionIndex, players, focus }: Presentation): void {
  setVisible('option-choice', play.options.length > 0);
  drawChips(
    'options',
    play.options.map(({ name }, index) => ({
      label: name,
      value: index + 1,
      isSelected: index === optionIndex,
    })),
  );

  setVisible('player-choice', players.length > 0);
  drawChips('players', [
    { label: 'All', value: '', isSelected: focus.followedIndex === null },
    ...players.map(({ key, name, tokenIndex }) => ({
      label: name,
      value: key,
      isSelected: tokenIndex === focus.followedIndex,
    })),
  ]);

  setVisible(
    'hide-defence',
    getItem(play.scenes, 0).tokens.some(({ kind }) => kind === 'DEFENCE'),
  );
  setAttribute('hide-defence', 'aria-pressed', focus.isDefenceHidden);
  setAttribute('mirror', 'aria-pressed', getParameter('mirror') !== '');
}
