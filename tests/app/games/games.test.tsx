import { act, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, setAppState } from '@/tests/support/appActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildPlannedGame, getPlayerIds } from '@/tests/support/gameBuilders';
import { renderApp } from '@/tests/support/renderApp';
import { selectPickerOption } from '@/tests/support/selectPickerOption';
import { renderGamePlan } from '@/tests/support/squadActions';

const FIRST_FIVE = [1, 2, 3, 4, 5];
const squad = buildSquad({ playerCount: 5 });

async function renderGames(options = {}) {
  const app = await renderApp({ squads: [squad], ...options });
  await openTab('Games');
  return app;
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7, 18)));

describe('Games list', () => {
  it('leads to creating a squad when there is none', async () => {
    await renderGames({ squads: [] });

    await pressButton('Create your squad');

    expect(screen.getByLabelText('Team name')).toBeOnTheScreen();
  });

  it('lists upcoming games before past ones', async () => {
    const games = [
      buildGame(squad, { opponent: 'Eastgate', date: '2026-12-12' }),
      buildGame(squad, { opponent: 'Dock Street', date: '2027-01-10' }),
    ];

    await renderGames({ games });

    const texts = screen
      .getAllByText(/^(Upcoming|Past|vs )/)
      .map(({ children }) => children.join(''));
    expect(texts).toEqual(['Upcoming', 'vs Dock Street', 'Past', 'vs Eastgate']);
  });

  it('moves a game to Past when the app returns on the next day', async () => {
    await renderGames({ games: [buildGame(squad, { date: '2027-01-07' })] });
    jest.setSystemTime(new Date(2027, 0, 8, 9));

    await setAppState('active');

    expect(screen.getByText('Past')).toBeOnTheScreen();
  });

  it.each([
    ['No plan yet', buildGame(squad)],
    ['Needs players', buildGame(squad, { availableIds: [] })],
    ['Check P2', buildPlannedGame(squad, [FIRST_FIVE, [1]])],
    ['Ready', buildPlannedGame(squad, [FIRST_FIVE])],
  ])('shows the plan state "%s"', async (label, game) => {
    await renderGames({ games: [game] });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  describe('with a player who is in no lineup', () => {
    const largerSquad = buildSquad({ playerCount: 6 });

    it.each([
      ['Check minutes', {}],
      ['Check starters', { starterIds: getPlayerIds(largerSquad, [6]) }],
      ['Planned', { date: '2027-01-02' }],
    ])('shows "%s"', async (label, overrides) => {
      await renderGames({
        squads: [largerSquad],
        games: [buildPlannedGame(largerSquad, [FIRST_FIVE], overrides)],
      });

      expect(screen.getByText(label)).toBeOnTheScreen();
    });
  });

  it('shows no warning on a past game with a short lineup', async () => {
    await renderGames({ games: [buildPlannedGame(squad, [[1]], { date: '2027-01-02' })] });

    expect(screen.getByText('Planned')).toBeOnTheScreen();
  });
});

describe('creating a game', () => {
  async function enterOpponent(opponent: string) {
    const app = await renderGames();
    await pressButton('New game');
    await fillField('Opponent', opponent);
    return { app, getGame: () => Object.values(app.getState().games)[0] };
  }

  it.each([
    ['FIVE', 4],
    ['THREE', 1],
  ])('gives the format %s %i periods of 10 minutes', async (format, periods) => {
    const { getGame } = await enterOpponent('Hawks');
    await selectPickerOption('Format', format);

    await pressButton('Create game');

    expect(getGame()).toMatchObject({ format, periods, periodMinutes: 10, blockCount: 1 });
  });

  it('stores the local day that the date picker returns', async () => {
    const { app, getGame } = await enterOpponent('Hawks');
    await pressButton('Date');
    const picker = screen.UNSAFE_getByType(app.services.DatePicker);
    await act(async () => picker.props.onChange(new Date(2027, 0, 9, 23, 30)));

    await pressButton('Create game');

    expect(getGame().date).toBe('2027-01-09');
  });

  it('opens the plan with every player available', async () => {
    await enterOpponent('Hawks');

    await pressButton('Create game');

    expect(screen.getByRole('radio', { name: 'Players (5 of 5)' })).toBeChecked();
  });

  it('asks for the opponent', async () => {
    await enterOpponent(' ');

    await pressButton('Create game');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the opponent');
  });

  it('starts from the squad and format of the latest game', async () => {
    const app = await renderGames({
      squads: [buildSquad({ name: 'Academy' }), squad],
      games: [buildGame(squad, { format: 'THREE' })],
    });
    await pressButton('New game');
    await fillField('Opponent', 'Hawks');

    await pressButton('Create game');

    expect(Object.values(app.getState().games)[1]).toMatchObject({
      squadId: squad.id,
      format: 'THREE',
    });
  });
});

describe('Game options', () => {
  const game = buildPlannedGame(squad, [FIRST_FIVE, FIRST_FIVE]);

  async function removeLastPeriod() {
    await pressButton('Game options');
    await pressButton('Edit game');
    await pressButton('Decrease Periods');
    await pressButton('Save');
  }

  it('keeps the other lineups when a period is removed', async () => {
    const { getGame } = await renderGamePlan(squad, game);

    await removeLastPeriod();

    expect(getGame()).toEqual({ ...game, periods: 1, lineups: [game.lineups[0]] });
  });

  it('changes nothing when the format is switched and switched back', async () => {
    const sixPeriodGame = buildPlannedGame(squad, Array(6).fill(FIRST_FIVE), { periodMinutes: 6 });
    const { getGame } = await renderGamePlan(squad, sixPeriodGame);
    await pressButton('Game options');
    await pressButton('Edit game');
    await selectPickerOption('Format', 'THREE');
    await selectPickerOption('Format', 'FIVE');

    await pressButton('Save');

    expect(getGame()).toEqual(sixPeriodGame);
  });

  it('undoes a period change', async () => {
    const { getGame } = await renderGamePlan(squad, game);
    await removeLastPeriod();

    await pressButton('Undo');

    expect(getGame()).toEqual(game);
  });

  it('deletes the game after a confirmation', async () => {
    await renderGamePlan(squad, game);
    await pressButton('Game options');
    await pressButton('Delete game');

    await pressButton('Delete');

    expect(screen.getByText('No games yet')).toBeOnTheScreen();
  });

  it('returns to the list when the squad of the open game is deleted', async () => {
    await renderGamePlan(squad, game);
    await pressButton('Game options');
    await pressButton('Edit squad');
    await pressButton('Squad options');
    await pressButton('Delete squad');

    await pressButton('Delete');

    expect(screen.getByText('No games yet')).toBeOnTheScreen();
  });

  it('copies the rotation as text', async () => {
    const { app } = await renderGamePlan(squad, game);
    await pressButton('Game options');

    await pressButton('Copy rotation');

    expect(app.services.sharing.copiedTexts).toEqual([expect.stringContaining('P2: Player 1 (1)')]);
  });

  it('reports a failed copy', async () => {
    const { app } = await renderGamePlan(squad, game);
    app.services.sharing.isFailing = true;
    await pressButton('Game options');

    await pressButton('Copy rotation');

    expect(app.services.notifications.notices).toMatchObject([{ kind: 'error' }]);
  });
});
