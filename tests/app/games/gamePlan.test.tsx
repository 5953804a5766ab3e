import { screen } from '@testing-library/react-native';

import { BoardScreen } from '@/app/playbook/BoardScreen';
import { pressButton, pressControl } from '@/tests/support/appActions';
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
  it('acceptance check 4: fills 4 × 10 min with 20 or 30 minutes for each of 8 players', async () => {
    await renderGamePlan(squad, emptyGame);

    await pressButton('Balance minutes');

    expect(screen.getAllByLabelText(/^P\d has 5 of 5 players$/)).toHaveLength(4);
    expect(getDisplayedMinutes()).toEqual(['30', '30', '30', '30', '20', '20', '20', '20']);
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

    await app.relaunch();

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

  it('acceptance check 5: starts two pinned players', async () => {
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

  it('acceptance check 6: says "Not enough available players" with 4 available on 5v5', async () => {
    await renderGamePlan(squad, emptyGame);

    for (const number of [5, 6, 7, 8]) await pressControl('checkbox', `Player ${number} available`);

    expect(screen.getByText('Not enough available players')).toBeOnTheScreen();
  });

  it('replaces the grid with the reason while too few players are available', async () => {
    await renderGamePlan(squad, blockedGame);

    expect(screen.getByText('Not enough available players')).toBeOnTheScreen();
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
  function getOpenPlay(app) {
    const { playId } = screen.UNSAFE_getByType(BoardScreen).props.route.params;
    return app.getState().plays[playId];
  }

  function getAttackerNumbers(play) {
    return play.scenes[0].tokens
      .filter(({ kind }) => kind === 'OFFENCE')
      .map(({ number }) => number)
      .sort();
  }

  it('acceptance check 7: opens the full court with the 5 players of period 2', async () => {
    const { app } = await renderGamePlan(squad, plannedGame);

    await pressButton('Send P2 to board');

    expect(getOpenPlay(app)).toMatchObject({ format: 'FIVE', courtSide: 'FULL' });
    expect(getAttackerNumbers(getOpenPlay(app))).toEqual([1, 2, 6, 7, 8]);
  });

  it('opens a 3x3 lineup on the half court', async () => {
    const { app } = await renderGamePlan(
      squad,
      buildPlannedGame(squad, [[1, 2, 3]], { format: 'THREE' }),
    );

    await pressButton('Send P1 to board');

    expect(getOpenPlay(app)).toMatchObject({ name: 'P1 vs Northside Hawks', format: 'THREE' });
  });

  it('is disabled for an empty period', async () => {
    await renderGamePlan(squad, buildPlannedGame(squad, [[1, 2, 3, 4, 5], []]));

    expect(screen.getByRole('button', { name: 'Send P2 to board' })).toBeDisabled();
  });
});
