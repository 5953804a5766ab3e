import '@/global.css';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from '@/components/ui/TextField';

const createField = (value) => <TextField label="Name" value={value} onChangeText={jest.fn()} />;
const getInput = () => screen.getByLabelText('Name');

describe('a text field', () => {
  it('keeps the latest keystroke when an earlier value arrives late', () => {
    render(createField(''));
    for (const text of ['S', 'Sa']) fireEvent.changeText(getInput(), text);

    screen.rerender(createField('S'));

    expect(getInput()).toHaveDisplayValue('Sa');
  });

  it('shows a value that its form sets after typing', () => {
    render(createField(''));
    fireEvent.changeText(getInput(), 'Sam');
    screen.rerender(createField('Sam'));

    screen.rerender(createField(''));

    expect(getInput()).toHaveDisplayValue('');
  });

  it("turns off Android's full-screen editor", () => {
    render(createField(''));

    expect(getInput()).toHaveProp('disableFullscreenUI', true);
  });

  it('is at least 44 pt high', () => {
    render(createField(''));

    expect(getInput()).toHaveStyle({ minHeight: 44 });
  });
});
