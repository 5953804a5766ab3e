import type { Phone } from '@/dev/screenshots/phone';

const PASTED_LIST =
  '#5 Priya Nair PG\nElla Fox, 8\n00 Mia Chen C\n12 Sofia Rossi SF\nAva Brooks\nJo Park';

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
  await phone.tap('Fix 4 rows');
  await phone.saveScreenshot('roster-row');
}
