import { screen } from '@testing-library/react-native';

import { GameCard } from '@/components/game/GameCard';
import { LineupCell } from '@/components/game/grid/LineupCell';
import { pressButton, pressControl } from '@/tests/support/appActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { renderGamePlan } from '@/tests/support/squadActions';

/** `type` is the function that `memo` wraps. */
const cellRenderSpy = jest.spyOn(LineupCell, 'type');
const cardRenderSpy = jest.spyOn(GameCard, 'type');

async function renderEmptyGrid(playerCount: number, blockCount = 1) {
  const squad = buildSquad({ playerCount });
  await renderGamePlan(squad, buildGame(squad, { blockCount }));
  await pressControl('radio', 'Rotation');
  cellRenderSpy.mockClear();
  cardRenderSpy.mockClear();
}

it('renders one cell when it is tapped', async () => {
  await renderEmptyGrid(12);

  await pressControl('checkbox', 'Player 1 in P1');

  expect(cellRenderSpy).toHaveBeenCalledTimes(1);
});

it('renders only the 20 of 48 cells that Balance minutes fills', async () => {
  await renderEmptyGrid(12);

  await pressButton('Balance minutes');

  expect(cellRenderSpy).toHaveBeenCalledTimes(20);
});

it('does not render the screen around the grid for Balance minutes', async () => {
  await renderEmptyGrid(12);
  const { props } = screen.getByTestId('plan-scroll-view');

  await pressButton('Balance minutes');

  expect(screen.getByTestId('plan-scroll-view').props).toBe(props);
});

it('does not render the covered Games list for Balance minutes', async () => {
  await renderEmptyGrid(12);

  await pressButton('Balance minutes');

  expect(cardRenderSpy).not.toHaveBeenCalled();
});

it('mounts only the columns near the view of a grid with 32', async () => {
  const squad = buildSquad({ playerCount: 5 });
  await renderGamePlan(squad, buildGame(squad, { periods: 8, blockCount: 4 }));

  await pressControl('radio', 'Rotation');

  expect(screen.getAllByLabelText(/^Player 1 in /).length).toBeLessThanOrEqual(16);
});
