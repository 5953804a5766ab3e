import type { AppDriver } from '@/dev/screenshots/appDriver';

const PASTED_LIST =
  '#5 Priya Nair PG\nElla Fox, 8\n00 Mia Chen C\n12 Sofia Rossi SF\nAva Brooks\nJo Park';

const PASTED_TABLE = [
  'Infantil A',
  '#\tNombre\tDorsal\tPos.',
  '1\tLucía Ferrer\t5\tBase',
  '2\tMarta Soler\t14\tPívot',
  '3\tIrene Vidal\t8\tAlero',
  'Total',
].join('\n');
const TABLE_WITH_AGES = 'Priya Nair\t13\t5\tPG\nElla Fox\t12\t8\tSF\nMia Chen\t14\t32\tC';

export async function captureSquads(driver: AppDriver): Promise<void> {
  await driver.openApp('api=fake');
  await driver.tapTarget('Squads');
  await driver.saveScreenshot('squads-empty');
  await driver.tapTarget('New squad');
  await driver.fillField('Team name', 'Harbour U12');
  await driver.saveScreenshot('squad-new');
  await driver.tapTarget('Create squad');
  await driver.saveScreenshot('squad-edit-empty');

  await driver.openApp('sample&api=fake');
  await driver.tapTarget('Squads');
  await driver.saveScreenshot('squads');
  await driver.tapTarget('Riverside U14');
  await driver.saveScreenshot('squad-edit');

  await driver.tapTarget('Add player');
  await driver.fillField('Name', 'Priya Nair');
  await driver.fillField('Number', '7');
  await driver.tapTarget('Save');
  await driver.saveScreenshot('squad-player-duplicate');
  await driver.tapTarget('Close');
  await driver.tapTarget('Discard');

  await driver.tapTarget('Paste a list');
  await driver.fillField('One player a line', PASTED_LIST);
  await driver.saveScreenshot('roster-paste');
  await driver.tapTarget('Preview players');
  await driver.saveScreenshot('roster-preview');
  await driver.tapTarget('Fix 5 rows');
  await driver.saveScreenshot('roster-row');
  await driver.tapTarget('Close');

  await driver.tapTarget('Edit text');
  await driver.fillField('One player a line', PASTED_TABLE);
  await driver.tapTarget('Preview players');
  await driver.saveScreenshot('roster-table');
  await driver.tapTarget('Nombre: Name');
  await driver.saveScreenshot('roster-column-role');
  await driver.tapTarget('Close');

  await driver.tapTarget('Edit text');
  await driver.fillField('One player a line', TABLE_WITH_AGES);
  await driver.tapTarget('Preview players');
  await driver.saveScreenshot('roster-two-number-columns');
  await driver.tapTarget('Choose numbers');
  await driver.saveScreenshot('roster-number-column');
}
