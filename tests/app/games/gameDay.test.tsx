import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/appActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import {
  buildPlannedGame,
  buildPlayerRanges,
  buildSquadWithGuards,
  getPlayerIds,
} from '@/tests/support/gameBuilders';
import { renderGamePlan } from '@/tests/support/squadActions';

const squad = buildSquad({ playerCount: 8 });
/** Player 8 is not available. */
const game = buildPlannedGame(
  squad,
  [
    [1, 2, 3, 4, 5],
    [1, 2, 3, 6, 7],
    [1, 4, 5, 6, 7],
    [2, 3, 4, 5, 6],
  ],
  { availableIds: getPlayerIds(squad, [1, 2, 3, 4, 5, 6, 7]) },
);

function listCheckedCells(playerName: string) {
  return screen
    .getAllByRole('checkbox', { name: new RegExp(`^${playerName} in `), checked: true })
    .map(({ props }) => props.accessibilityLabel.split(' ').at(-1));
}

describe("a player's range", () => {
  it('replans a half-time arrival in three taps from the Players list', async () => {
    await renderGamePlan(squad, game);
    await pressControl('radio', /^Players/);

    await pressButton('Set when Player 8 is here');
    await pressControl('radio', 'Here from P3');
    await pressButton('Rebalance from P3');

    expect(listCheckedCells('Player 8')).toEqual(['P3', 'P4']);
  });

  it('keeps the minutes that a player had before fouling out', async () => {
    await renderGamePlan(squad, game);
    await pressButton('Set when Player 1 is here');
    await pressControl('radio', 'Until the end of P2');

    await pressButton('Rebalance from P3');

    expect(listCheckedCells('Player 1')).toEqual(['P1', 'P2']);
  });

  it('leaves the gap for the coach when it is saved without rebalancing', async () => {
    await renderGamePlan(squad, game);
    await pressButton('Set when Player 1 is here');
    await pressControl('radio', 'Until the end of P2');

    await pressButton('Save without rebalancing');

    expect(screen.getByRole('alert')).toHaveTextContent('P3 has 4 players and needs 5');
  });

  it('is undone together with its Rebalance', async () => {
    const { getGame } = await renderGamePlan(squad, game);
    await pressButton('Set when Player 1 is here');
    await pressControl('radio', 'Until the end of P2');
    await pressButton('Rebalance from P3');

    await pressButton('Undo');

    expect(getGame()).toEqual(game);
  });

  it('moves its end when its start passes it', async () => {
    await renderGamePlan(squad, game);
    await pressButton('Set when Player 1 is here');
    await pressControl('radio', 'Until the end of P2');

    await pressControl('radio', 'Here from P3');

    expect(screen.getByRole('radio', { name: 'Until the end of P3' })).toBeChecked();
  });

  it('disables the cells outside it in a stored game', async () => {
    await renderGamePlan(squad, { ...game, playerRanges: buildPlayerRanges(squad, { 1: [0, 2] }) });

    expect(screen.getByRole('checkbox', { name: 'Player 1 in P4, not here' })).toBeDisabled();
  });
});

it('rebalances from a column heading and keeps the earlier columns', async () => {
  await renderGamePlan(squad, buildPlannedGame(squad, Array(4).fill([1, 2, 3, 4, 5])));
  await pressButton('P3 has 5 of 5 players');

  await pressButton('Rebalance from P3');

  expect(listCheckedCells('Player 8')).toEqual(['P3', 'P4']);
});

describe('Fix', () => {
  const twoGuardSquad = buildSquadWithGuards(8, [1, 8]);

  async function renderBalancedPlan() {
    const plan = await renderGamePlan(twoGuardSquad, buildGame(twoGuardSquad));
    await pressButton('Balance minutes');
    return plan;
  }

  it('clears the warning that it was offered with', async () => {
    await renderBalancedPlan();

    await pressButton('Fix');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is one undo step', async () => {
    const { getGame } = await renderBalancedPlan();
    const balancedGame = getGame();
    await pressButton('Fix');

    await pressButton('Undo');

    expect(getGame()).toEqual(balancedGame);
  });
});

it('keeps the room of a cleared warning, so that a scrolled grid does not move', async () => {
  await renderGamePlan(squad, game);
  const notice = screen.getByTestId('plan-notice');
  await fireEventAsync(notice, 'layout', { nativeEvent: { layout: { height: 100 } } });

  await fireEventAsync(notice, 'layout', { nativeEvent: { layout: { height: 0 } } });

  expect(screen.getByTestId('plan-scroll-view').props.contentContainerStyle).toMatchObject({
    paddingBottom: 100,
  });
});

describe('the season', () => {
  const unplannedGame = buildGame(squad);

  /** In the earlier game, players 1 to 5 play all `periodCount` periods. */
  function renderAfterUnevenGame(periodCount: number) {
    const lineups = Array(periodCount).fill([1, 2, 3, 4, 5]);
    const earlierGame = buildPlannedGame(squad, lineups, {
      opponent: 'Eastgate',
      date: '2027-01-02',
    });
    return renderGamePlan(squad, unplannedGame, { games: [earlierGame, unplannedGame] });
  }

  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7)));

  it('is not offered to be evened out while players are one period apart', async () => {
    await renderAfterUnevenGame(1);

    expect(screen.queryByRole('button', { name: 'Even out the season' })).not.toBeOnTheScreen();
  });

  it('is offered to be evened out once players are two periods apart', async () => {
    await renderAfterUnevenGame(2);

    expect(screen.getByRole('alert')).toHaveTextContent('Players are 20 min apart');
  });

  it('gives the spare minutes to a player who is behind when the offer is taken', async () => {
    await renderAfterUnevenGame(2);
    await pressButton('Balance minutes');

    await pressButton('Even out the season');

    expect(screen.getByLabelText('Player 8 plays 30 minutes')).toBeOnTheScreen();
  });

  it('opens as a table from the plan', async () => {
    await renderAfterUnevenGame(4);
    await pressButton('Balance minutes');

    await pressButton('Season: 50 min apart. See the table');

    expect(screen.getByLabelText('Player 8, 2 games · 20 min, 30 min behind')).toBeOnTheScreen();
  });

  it('is copied as text', async () => {
    const { app } = await renderAfterUnevenGame(4);
    await pressButton('Game options');
    await pressButton('Season minutes');

    await pressButton('Copy as text');

    expect(app.services.sharing.copiedTexts).toEqual([
      expect.stringContaining('Player 1 (1): 1 game · 40 min · 15 min ahead'),
    ]);
  });
});
