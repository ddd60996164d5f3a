import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/screens/pressButton';
import { renderProjectScreen } from '../../../../tests/screens/projectScreen';
import { advanceTimers } from '../../../../tests/screens/renderApp';

async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

async function choosePartOption(partName: string, option: string) {
  await pressButton(`Options for ${partName}`);
  await pressButton(option);
}

describe('adding', () => {
  it('appends an empty part', async () => {
    await renderProjectScreen({ takeCounts: [2] });

    await pressButton('Add part');
    await fillField('Name', 'Proof');
    await pressButton('Add part');

    expect(await screen.findByText('2 × 0 = 0')).toBeOnTheScreen();
  });

  it('adds one part for a double tap', async () => {
    await renderProjectScreen({ takeCounts: [0] });
    await pressButton('Add part');
    await fillField('Name', 'Proof');
    const submitButton = screen.getByRole('button', { name: 'Add part' });

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
    await advanceTimers();

    expect(screen.getAllByRole('heading', { name: 'Proof' })).toHaveLength(1);
  });

  it('suggests an unused code while the name is typed', async () => {
    await renderProjectScreen({ takeCounts: [0, 0] });
    await pressButton('Add part');

    await userEvent.type(screen.getByLabelText('Name'), 'Demo');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('DE');
  });

  it('keeps a typed code when the name changes', async () => {
    await renderProjectScreen({ takeCounts: [0] });
    await pressButton('Add part');
    await fillField('Code', 'X');

    await fillField('Name', 'Proof');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('X');
  });

  it.each([
    { name: 'Proof', code: 'h', expectedError: 'Hook already uses H.' },
    { name: 'Proof', code: 'P1', expectedError: 'Use one or two letters from A to Z.' },
    { name: 'p'.repeat(31), code: 'P', expectedError: 'Keep the name to 30 characters or fewer.' },
  ])('refuses invalid fields with "$expectedError"', async ({ name, code, expectedError }) => {
    await renderProjectScreen({ takeCounts: [0] });
    await pressButton('Add part');
    await fillField('Name', name);
    await fillField('Code', code);

    await pressButton('Add part');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('refuses a thirteenth part and names the limit', async () => {
    await renderProjectScreen({ takeCounts: Array(12).fill(0) });

    expect(screen.getByRole('button', { name: 'Add part' })).toBeDisabled();
    expect(screen.getByText('A project holds up to 12 parts.')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('changes the name and the code of an empty part', async () => {
    await renderProjectScreen({ takeCounts: [0] });
    await choosePartOption('Hook', 'Rename');

    await fillField('Name', 'Intro');
    await fillField('Code', 'in');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Intro' })).toBeOnTheScreen();
    expect(screen.getByText('IN')).toBeOnTheScreen();
  });

  it('fixes the code of a part that has takes', async () => {
    await renderProjectScreen({ takeCounts: [1] });

    await choosePartOption('Hook', 'Rename');

    expect(screen.getByText(/^The code stays H/)).toBeOnTheScreen();
  });

  it('fixes the code of a part whose first take is still importing', async () => {
    const { services } = await renderProjectScreen({ takeCounts: [0] });
    services.photoLibrary.setSelection(['a.mov']);
    services.mediaProcessor.controls.probe.hold();
    await pressButton('Add takes to Hook');

    await choosePartOption('Hook', 'Rename');

    expect(screen.getByText(/^The code stays H/)).toBeOnTheScreen();
  });
});

describe('moving', () => {
  it.each([
    ['Move up', '2 × 1 × 3 = 6'],
    ['Move down', '1 × 3 × 2 = 6'],
  ])('reorders the formula after "%s"', async (option, expectedFormula) => {
    await renderProjectScreen({ takeCounts: [1, 2, 3] });

    await choosePartOption('Body', option);

    expect(screen.getByText(expectedFormula)).toBeOnTheScreen();
  });

  it('says that the candidates were discarded', async () => {
    await renderProjectScreen({ takeCounts: [2, 1], candidateCodes: ['H1-D1', 'H2-D1'] });

    await choosePartOption('Body', 'Move up');

    expect(screen.getByRole('alert')).toHaveTextContent('Body moved. Your batch of 2 videos was cleared.');
  });
});

describe('deleting', () => {
  it('removes the part after confirmation', async () => {
    await renderProjectScreen({ takeCounts: [1, 2, 3] });
    await choosePartOption('Body', 'Delete part');

    await pressButton('Delete part');

    expect(await screen.findByText('1 × 3 = 3')).toBeOnTheScreen();
  });

  it('keeps the part on Cancel', async () => {
    await renderProjectScreen({ takeCounts: [1, 2] });
    await choosePartOption('Body', 'Delete part');

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Body' })).toBeOnTheScreen();
  });

  it('refuses to delete the last part', async () => {
    await renderProjectScreen({ takeCounts: [1] });

    await pressButton('Options for Hook');

    expect(screen.getByRole('button', { name: 'Delete part' })).toBeDisabled();
  });
});
