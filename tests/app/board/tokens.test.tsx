import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  runAccessibilityAction,
} from '@/tests/support/appActions';
import { longPressOnCourt, openBoard, selectTool, tapOnCourt } from '@/tests/support/boardActions';
import { buildSetPlay, FORWARD_INDEX, WING } from '@/tests/support/sceneBuilders';
import { selectPickerOption } from '@/tests/support/selectPickerOption';

describe('the token editor', () => {
  it('opens on a long press, whichever tool is selected', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Cut');

    await longPressOnCourt(WING);

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('2');
  });

  it('opens on a tap with Move', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await selectTool('Move');

    await tapOnCourt(WING);

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('2');
  });

  it("opens from the token's accessibility action", async () => {
    await openBoard({ plays: [buildSetPlay()] });

    await runAccessibilityAction('Attacker 2', 'activate');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('2');
  });

  it("opens on VoiceOver's double tap", async () => {
    await openBoard({ plays: [buildSetPlay()] });

    await fireEventAsync(screen.getByRole('button', { name: 'Attacker 2' }), 'accessibilityTap');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('2');
  });

  it('sets the colour, number, name and position', async () => {
    const app = await openBoard({ plays: [buildSetPlay()] });
    await longPressOnCourt(WING);
    await fillField('Number', '#23');
    await fillField('Name', ' Zoë ');
    await selectPickerOption('Position', 'SG');
    await pressControl('radio', 'Blue');

    await pressButton('Done');

    const details = { colour: '#1e88e5', number: 23, label: 'Zoë', position: 'SG' };
    expect(app.getPlay().scenes[0].tokens[FORWARD_INDEX]).toMatchObject(details);
  });

  it('saves when it is closed without Done', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await longPressOnCourt(WING);
    await fillField('Name', 'Kai');

    await pressButton('Close');

    expect(screen.getByLabelText('Attacker 2 Kai')).toBeOnTheScreen();
  });

  it('names the cause of an invalid number', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await longPressOnCourt(WING);

    await fillField('Number', '100');

    expect(screen.getByText('Use a number from 0 to 99')).toBeOnTheScreen();
  });

  it('says that a teammate has the typed number', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await longPressOnCourt(WING);

    await fillField('Number', '3');

    expect(screen.getByText('A teammate also has number 3.')).toBeOnTheScreen();
  });

  it('removes the token', async () => {
    await openBoard({ plays: [buildSetPlay()] });
    await longPressOnCourt(WING);

    await pressButton('Remove');

    expect(screen.queryByLabelText('Attacker 2')).toBeNull();
  });
});
