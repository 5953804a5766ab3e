import { MAX_PLAYER_NAME_LENGTH } from '@/domain/limits';

import type { AppDriver } from '@/dev/screenshots/appDriver';

const FIRST_NAMES =
  'Alexandria Bo Chukwuemeka Dimitrios Evangeline Francesca Guillermo Hana Isabella Jean-Baptiste Konstantina Li Maximiliana Noor Oluwaseun';

/** Fifteen players whose names have the maximum length. */
const LARGE_ROSTER = FIRST_NAMES.split(' ')
  .map((name) => `${name} Featherstonehaugh-Montgomery`.slice(0, MAX_PLAYER_NAME_LENGTH))
  .join('\n');

async function captureSampleGames(driver: AppDriver): Promise<void> {
  await driver.openApp('sample&api=fake');
  await driver.tapTarget('Games');
  await driver.saveScreenshot('games');
  await driver.tapTarget('New game');
  await driver.saveScreenshot('game-new');
  await driver.tapTarget('Close');

  await driver.tapTarget(driver.findControl(/^vs Northside Hawks/));
  await driver.saveScreenshot('game-plan');
  await driver.tapTarget('Game options');
  await driver.saveScreenshot('game-options');
  await driver.tapTarget('Close');
  await driver.tapTarget('Set when Hana Sato is here');
  await driver.tapTarget('Until the end of P2');
  await driver.saveScreenshot('game-player-range');
  await driver.tapTarget('Rebalance from P3');
  await driver.saveScreenshot('game-plan-rebalanced');
  await driver.tapTarget('P3 has 5 of 5 players');
  await driver.saveScreenshot('game-column');
  await driver.tapTarget('Close');
  await driver.tapTarget(driver.findControl(/^Season/));
  await driver.tapTarget('Even out the season');
  await driver.saveScreenshot('season');
  await driver.tapTarget('Back');
  await driver.tapTarget('Maya Okafor in P2');
  await driver.saveScreenshot('game-plan-season');

  await driver.tapTarget(driver.findControl(/^Players/));
  await driver.saveScreenshot('game-players');
  for (const name of ['Ines Duarte', 'Hana Sato', 'Ruby Walsh', 'Lena Novak']) {
    await driver.tapTarget(`${name} available`);
  }
  await driver.tapTarget('Rotation');
  await driver.saveScreenshot('game-plan-blocked');
}

async function captureLargeGame(driver: AppDriver): Promise<void> {
  await driver.openApp('api=fake');
  await driver.tapTarget('Games');
  await driver.saveScreenshot('games-empty');
  await driver.tapTarget('Create your squad');
  await driver.fillField('Team name', 'Kingston upon Thames Wildcats U16 Girls');
  await driver.tapTarget('Yellow');
  await driver.tapTarget('Create squad');
  await driver.tapTarget('Paste a list');
  await driver.fillField('One player a line', LARGE_ROSTER);
  await driver.tapTarget('Preview players');
  await driver.tapTarget('Auto-fill');
  await driver.tapTarget('Add 15 players');
  await driver.saveScreenshot('squad-edit-large');

  await driver.tapTarget('Back');
  await driver.tapTarget('New game');
  await driver.fillField('Opponent', 'Saint Bartholomew’s Academy Thunderbirds');
  for (let periodCount = 4; periodCount < 8; periodCount += 1) {
    await driver.tapTarget('Increase Periods');
  }
  await driver.tapTarget('Create game');
  await driver.tapTarget(driver.findControl(/^Pin Alexandria/));
  await driver.saveScreenshot('game-players-large');
  await driver.tapTarget('Balance minutes');
  await driver.saveScreenshot('game-plan-large');
  const cellPoint = await driver.resolvePoint(driver.findControl(/^Oluwaseun .* in P2$/));
  await driver.dragPointer(cellPoint, { x: 0, y: cellPoint.y });
  await driver.saveScreenshot('game-plan-large-scrolled');
  await driver.tapTarget('Back');
  await driver.saveScreenshot('games-large');
}

export async function captureGames(driver: AppDriver): Promise<void> {
  await captureSampleGames(driver);
  await captureLargeGame(driver);
}
