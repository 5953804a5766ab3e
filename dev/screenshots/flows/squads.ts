import type { Phone } from '@/dev/screenshots/phone';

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

export async function captureSquads(phone: Phone): Promise<void> {
  await phone.openApp('api=fake');
  await phone.tap('Squads');
  await phone.saveScreenshot('squads-empty');
  await phone.tap('New squad');
  await phone.fillField('Team name', 'Harbour U12');
  await phone.saveScreenshot('squad-new');
  await phone.tap('Create squad');
  await phone.saveScreenshot('squad-edit-empty');

  await phone.openApp('sample&api=fake');
  await phone.tap('Squads');
  await phone.saveScreenshot('squads');
  await phone.tap('Riverside U14');
  await phone.saveScreenshot('squad-edit');

  await phone.tap('Add player');
  await phone.fillField('Name', 'Priya Nair');
  await phone.fillField('Number', '7');
  await phone.tap('Save');
  await phone.saveScreenshot('squad-player-duplicate');
  await phone.tap('Close');
  await phone.tap('Discard');

  await phone.tap('Paste a list');
  await phone.fillField('One player a line', PASTED_LIST);
  await phone.saveScreenshot('roster-paste');
  await phone.tap('Preview players');
  await phone.saveScreenshot('roster-preview');
  await phone.tap('Fix 5 rows');
  await phone.saveScreenshot('roster-row');
  await phone.tap('Close');

  await phone.tap('Edit text');
  await phone.fillField('One player a line', PASTED_TABLE);
  await phone.tap('Preview players');
  await phone.saveScreenshot('roster-table');
  await phone.tap('Nombre: Name');
  await phone.saveScreenshot('roster-column-role');
  await phone.tap('Close');

  await phone.tap('Edit text');
  await phone.fillField('One player a line', TABLE_WITH_AGES);
  await phone.tap('Preview players');
  await phone.saveScreenshot('roster-two-number-columns');
  await phone.tap('Choose numbers');
  await phone.saveScreenshot('roster-number-column');
}
