import { screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/appActions';
import { openBoard, pressPlayOption } from '@/tests/support/boardActions';
import { buildGame, buildSquad } from '@/tests/support/builders';
import { buildSetPlay } from '@/tests/support/sceneBuilders';

/** Their positions are PG, SG, SF, PF, C, PG, SG and SF. */
const squad = buildSquad({ playerNames: ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal'] });

function getAttackerNames(play) {
  return play.scenes[0].tokens.filter(({ kind }) => kind === 'OFFENCE').map(({ label }) => label);
}

describe('Use a lineup', () => {
  it("puts a squad's players on the attackers", async () => {
    const app = await openBoard({ plays: [buildSetPlay()], squads: [squad] });
    await pressPlayOption('Use a lineup');

    await pressButton(squad.name);

    expect(getAttackerNames(app.getPlay())).toEqual(['Ana', 'Bo', 'Cy']);
  });

  it("puts a period's players on the attackers", async () => {
    const secondPeriod = squad.players.slice(3).map(({ id }) => id);
    const game = buildGame(squad, { opponent: 'Hawks', lineups: [[], secondPeriod, [], []] });
    const app = await openBoard({ plays: [buildSetPlay()], squads: [squad], games: [game] });
    await pressPlayOption('Use a lineup');

    await pressButton('P2 vs Hawks');

    expect(getAttackerNames(app.getPlay())).toEqual(['Flo', 'Gus', 'Hal']);
  });

  it('says where to add players when there are none', async () => {
    await openBoard({ plays: [buildSetPlay()] });

    await pressPlayOption('Use a lineup');

    expect(screen.getByText(/^Add your team in the Squads tab/)).toBeOnTheScreen();
  });
});
