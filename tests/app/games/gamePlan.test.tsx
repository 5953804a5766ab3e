import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/tests/support/appActions';
import { layOutCourt } from '@/tests/support/boardActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, getPlayerIds } from '@/tests/support/gameBuilders';
import { renderGamePlan } from '@/tests/support/squadActions';

const squad = buildSquad({ playerCount: 8 });
const emptyGame = buildGame(squad);
const plannedGame = buildPlannedGame(squad, [
  [1, 2, 3, 4, 5],
  [1, 2, 6, 7, 8],
]);

function getDisplayedMinutes() {
  return screen.getAllByLabelText(/ plays .* minutes$/).map((element) => element.props.children);
}

describe('Balance minutes', () => {
  describe('for 8 players in 4 × 10 min', () => {
    it('puts 5 players in every period', async () => {
      await renderGamePlan(squad, emptyGame);

      await pressButton('Balance minutes');

      expect(screen.getAllByLabelText(/^P\d has 5 of 5 players$/)).toHaveLength(4);
    });

    it('divides the 200 minutes into 20 or 30 for each player', async () => {
      await renderGamePlan(squad, emptyGame);

      await pressButton('Balance minutes');

      expect(getDisplayedMinutes()).toEqual(['30', '30', '30', '30', '20', '20', '20', '20']);
    });
  });

  it('can be undone', async () => {
    const { getGame } = await renderGamePlan(squad, emptyGame);
    await pressButton('Balance minutes');

    await pressButton('Undo');

    expect(getGame()).toEqual(emptyGame);
  });

  it('keeps the plan after a relaunch', async () => {
    const { app, getGame } = await renderGamePlan(squad, emptyGame);
    await pressButton('Balance minutes');

    await app.relaunchApp();

    expect(getGame().lineups.flat()).toHaveLength(20);
  });

  it('offers the blocks that give four 3x3 players equal minutes', async () => {
    const threeASideSquad = buildSquad({ playerCount: 4 });
    await renderGamePlan(
      threeASideSquad,
      buildGame(threeASideSquad, { format: 'THREE', periods: 1 }),
    );
    await pressButton('Balance minutes');

    await pressButton('Use 4 blocks');

    expect(getDisplayedMinutes()).toEqual(['7:30', '7:30', '7:30', '7:30']);
  });
});

describe('Pick by merit', () => {
  const rankedSquad = {
    ...squad,
    players: squad.players.map((player) => ({ ...player, merit: player.number <= 6 ? 5 : 1 })),
  };

  it('puts two pinned players in period 1', async () => {
    await renderGamePlan(rankedSquad, emptyGame);
    await pressControl('checkbox', 'Pin Player 7 as a starter');
    await pressControl('checkbox', 'Pin Player 8 as a starter');

    await pressButton('Pick by merit');

    expect(screen.getByRole('checkbox', { name: 'Player 7 in P1' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Player 8 in P1' })).toBeChecked();
  });

  it('names the players who get no minutes', async () => {
    await renderGamePlan(rankedSquad, emptyGame);

    await pressButton('Pick by merit');

    expect(screen.getByRole('alert')).toHaveTextContent('No minutes for Player 7 and Player 8');
  });
});

describe('availability', () => {
  const blockedGame = buildGame(squad, { availableIds: getPlayerIds(squad, [1, 2, 3, 4]) });

  it('says "Not enough available players" with 4 on 5v5', async () => {
    await renderGamePlan(squad, emptyGame);

    for (const number of [5, 6, 7, 8]) await pressControl('checkbox', `Player ${number} available`);

    expect(screen.getByText('Not enough available players')).toBeOnTheScreen();
  });

  it('shows no grid with too few players', async () => {
    await renderGamePlan(squad, blockedGame);

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  it.each(['Balance minutes', 'Pick by merit'])(
    'disables %s with too few players',
    async (name) => {
      await renderGamePlan(squad, blockedGame);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('disables a sixth pin', async () => {
    await renderGamePlan(squad, { ...emptyGame, starterIds: getPlayerIds(squad, [1, 2, 3, 4, 5]) });

    expect(screen.getByRole('checkbox', { name: 'Pin Player 6 as a starter' })).toBeDisabled();
  });
});

describe('toggling a cell', () => {
  it('updates the minutes of that player', async () => {
    await renderGamePlan(squad, plannedGame);

    await pressControl('checkbox', 'Player 3 in P2');

    expect(screen.getByLabelText('Player 3 plays 20 minutes')).toBeOnTheScreen();
  });

  it.each([
    ['Player 1 in P2', 4],
    ['Player 3 in P2', 6],
  ])('warns on the period after "%s" leaves it with %i players', async (cellName, count) => {
    await renderGamePlan(squad, plannedGame);

    await pressControl('checkbox', cellName);

    expect(screen.getByLabelText(/^Warning/)).toHaveAccessibleName(
      `Warning: P2 has ${count} of 5 players`,
    );
  });
});

describe('Even out the season', () => {
  const games = [
    plannedGame,
    buildPlannedGame(squad, [[1, 2, 3, 4, 5]], { opponent: 'Eastgate', date: '2027-01-02' }),
  ];

  it('shows no season minutes while it is off', async () => {
    await renderGamePlan(squad, plannedGame, { games });

    expect(screen.queryAllByText(/min (ahead|behind)$/)).toEqual([]);
  });

  it('shows how far each player is ahead or behind once it is on', async () => {
    await renderGamePlan(squad, plannedGame, { games });

    await pressControl('switch', 'Even out the season');

    expect(screen.getAllByText('4 min ahead')).toHaveLength(5);
    expect(screen.getAllByText('6 min behind')).toHaveLength(3);
  });
});

describe('Send to board', () => {
  async function sendPeriodToBoard(game, period: number) {
    await renderGamePlan(squad, game);
    await pressButton(`Send P${period} to board`);
    await layOutCourt();
  }

  describe('on period 2', () => {
    it('opens the Board on the full court', async () => {
      await sendPeriodToBoard(plannedGame, 2);

      expect(screen.getByRole('radio', { name: 'Full' })).toBeChecked();
    });

    it('shows the 5 players of that period as tokens', async () => {
      await sendPeriodToBoard(plannedGame, 2);

      const labels = screen.getAllByLabelText(/^Attacker/).map(({ props }) => props['aria-label']);
      expect(labels.sort()).toEqual(
        [1, 2, 6, 7, 8].map((number) => `Attacker ${number} Player ${number}`),
      );
    });
  });

  it('opens a 3x3 lineup on the half court', async () => {
    await sendPeriodToBoard(buildPlannedGame(squad, [[1, 2, 3]], { format: 'THREE' }), 1);

    expect(screen.getByRole('radio', { name: '3x3' })).toBeChecked();
  });

  it('names the play after the period and the opponent', async () => {
    await sendPeriodToBoard(plannedGame, 2);

    expect(screen.getByRole('button', { name: 'Rename P2 vs Northside Hawks' })).toBeOnTheScreen();
  });

  it('is disabled for an empty period', async () => {
    await renderGamePlan(squad, buildPlannedGame(squad, [[1, 2, 3, 4, 5], []]));

    expect(screen.getByRole('button', { name: 'Send P2 to board' })).toBeDisabled();
  });
});
