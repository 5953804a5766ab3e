import { MAX_PLAYER_NAME_LENGTH } from '@/domain/limits';

import type { Phone } from '@/dev/screenshots/phone';

const FIRST_NAMES =
  'Alexandria Bo Chukwuemeka Dimitrios Evangeline Francesca Guillermo Hana Isabella Jean-Baptiste Konstantina Li Maximiliana Noor Oluwaseun';

/** Fifteen players whose names have the maximum length. */
const LARGE_ROSTER = FIRST_NAMES.split(' ')
  .map((name) => `${name} Featherstonehaugh-Montgomery`.slice(0, MAX_PLAYER_NAME_LENGTH))
  .join('\n');

async function captureSampleGames(phone: Phone): Promise<void> {
  await phone.openApp('sample&api=fake');
  await phone.tap('Games');
  await phone.saveScreenshot('games');
  await phone.tap('New game');
  await phone.saveScreenshot('game-new');
  await phone.tap('Close');

  await phone.tap(phone.findControl(/^vs Northside Hawks/));
  await phone.saveScreenshot('game-plan');
  await phone.tap('Game options');
  await phone.saveScreenshot('game-options');
  await phone.tap('Close');
  await phone.tap('Set when Hana Sato is here');
  await phone.tap('Until the end of P2');
  await phone.saveScreenshot('game-player-range');
  await phone.tap('Rebalance from P3');
  await phone.saveScreenshot('game-plan-rebalanced');
  await phone.tap('P3 has 5 of 5 players');
  await phone.saveScreenshot('game-column');
  await phone.tap('Close');
  await phone.tap(phone.findControl(/^Season/));
  await phone.tap('Even out the season');
  await phone.saveScreenshot('season');
  await phone.tap('Back');
  await phone.tap('Maya Okafor in P2');
  await phone.saveScreenshot('game-plan-season');

  await phone.tap(phone.findControl(/^Players/));
  await phone.saveScreenshot('game-players');
  for (const name of ['Ines Duarte', 'Hana Sato', 'Ruby Walsh', 'Lena Novak']) {
    await phone.tap(`${name} available`);
  }
  await phone.tap('Rotation');
  await phone.saveScreenshot('game-plan-blocked');
}

async function captureLargeGame(phone: Phone): Promise<void> {
  await phone.openApp('api=fake');
  await phone.tap('Games');
  await phone.saveScreenshot('games-empty');
  await phone.tap('Create your squad');
  await phone.fillField('Team name', 'Kingston upon Thames Wildcats U16 Girls');
  await phone.tap('Yellow');
  await phone.tap('Create squad');
  await phone.tap('Paste a list');
  await phone.fillField('One player a line', LARGE_ROSTER);
  await phone.tap('Preview players');
  await phone.tap('Auto-fill');
  await phone.tap('Add 15 players');
  await phone.saveScreenshot('squad-edit-large');

  await phone.tap('Back');
  await phone.tap('New game');
  await phone.fillField('Opponent', 'Saint Bartholomew’s Academy Thunderbirds');
  for (let periodCount = 4; periodCount < 8; periodCount += 1) await phone.tap('Increase Periods');
  await phone.tap('Create game');
  await phone.tap(phone.findControl(/^Pin Alexandria/));
  await phone.saveScreenshot('game-players-large');
  await phone.tap('Balance minutes');
  await phone.saveScreenshot('game-plan-large');
  const cellPoint = await phone.resolvePoint(phone.findControl(/^Oluwaseun .* in P2$/));
  await phone.drag(cellPoint, { x: 0, y: cellPoint.y });
  await phone.saveScreenshot('game-plan-large-scrolled');
  await phone.tap('Back');
  await phone.saveScreenshot('games-large');
}

export async function captureGames(phone: Phone): Promise<void> {
  await captureSampleGames(phone);
  await captureLargeGame(phone);
}
