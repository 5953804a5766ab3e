import { screen } from '@testing-library/react-native';

import { addOption } from '@/domain/play/optionEdits';
import { fillField, pressButton, setAppState } from '@/tests/support/appActions';
import {
  longPressOnCourt,
  openBoard,
  pressPlayOption,
  setWindowSize,
  tapOnCourt,
} from '@/tests/support/boardActions';
import { buildSetPlay, TOP } from '@/tests/support/sceneBuilders';

async function openNewText() {
  await pressButton('Add to court');
  await pressButton('Add text');
  await tapOnCourt([16, 3]);
}

const FIELDS = [
  {
    subject: 'a scene note',
    label: 'Note',
    openSheet: () => pressButton('Scene 1'),
    getSavedText: (play) => play.scenes[0].note,
  },
  {
    subject: "a player's name",
    label: 'Name',
    openSheet: () => longPressOnCourt(TOP),
    getSavedText: (play) => play.scenes[0].tokens[0].label,
  },
  {
    subject: "an option's name",
    label: 'Name',
    openSheet: () => pressButton('Edit Option 1'),
    getSavedText: (play) => play.options[0].name,
  },
  {
    subject: 'a tag',
    label: 'New tag',
    openSheet: () => pressPlayOption('Tags'),
    getSavedText: (play) => play.tags.join(),
  },
  {
    subject: 'court text',
    label: 'Text',
    openSheet: openNewText,
    getSavedText: (play) => play.scenes[0].drawings.map(({ text }) => text).join(),
  },
];

describe.each(FIELDS)('$subject that is being typed', ({ label, openSheet, getSavedText }) => {
  async function startTyping() {
    await setWindowSize(390, 844);
    const app = await openBoard({ plays: [addOption(buildSetPlay(), 0)] });
    await openSheet();
    await fillField(label, 'Kai');
    return app;
  }

  it('stays in its field when the device rotates', async () => {
    await startTyping();

    await setWindowSize(844, 390);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Kai');
  });

  it('is stored if the app is ended in the background', async () => {
    const app = await startTyping();

    await app.relaunchApp();

    expect(getSavedText(app.getPlay())).toBe('Kai');
  });

  it('can be finished after a return to the app', async () => {
    const app = await startTyping();
    await setAppState('background');
    await setAppState('active');
    await fillField(label, 'Kaito');

    await pressButton('Done');

    expect(getSavedText(app.getPlay())).toBe('Kaito');
  });
});
