import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers, renderApp } from '../../../tests/screens/renderApp';

async function openSheetWithName(name: string) {
  const app = await renderApp();
  await pressButton('Add project');
  await userEvent.paste(screen.getByLabelText('Name'), name);
  return app;
}

it('opens the created project', async () => {
  await openSheetWithName('Spring bundle');

  await pressButton('Create project');

  expect(screen.getByRole('heading', { name: 'Spring bundle' })).toBeOnTheScreen();
});

it('goes back from the created project to the list', async () => {
  const { getPathname } = await openSheetWithName('Spring bundle');
  await pressButton('Create project');

  await pressButton('Back');

  expect(getPathname()).toBe('/');
});

it('creates one project on a double tap', async () => {
  const { relaunchApp } = await openSheetWithName('Spring bundle');
  const button = screen.getByRole('button', { name: 'Create project' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
  await relaunchApp();

  expect(screen.getByText('1 project')).toBeOnTheScreen();
});

it('rejects a name of only spaces', async () => {
  await openSheetWithName('   ');

  await pressButton('Create project');

  expect(screen.getByText('Give your project a name.')).toBeOnTheScreen();
});

it('names the limit for a name of 61 characters', async () => {
  await openSheetWithName('a'.repeat(61));

  await pressButton('Create project');

  expect(screen.getByText('Keep the name to 60 characters or fewer.')).toBeOnTheScreen();
});

it('counts an emoji as one character', async () => {
  await openSheetWithName('Glow 🍊');

  expect(screen.getByText('6/60')).toBeOnTheScreen();
});

it('closes without a question when nothing was typed', async () => {
  const { getPathname } = await openSheetWithName('');

  await pressButton('Close');

  expect(getPathname()).toBe('/');
});

it('keeps the typed name when discarding is declined', async () => {
  await openSheetWithName('Spring bundle');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring bundle');
});

it('closes without a project when discarding is confirmed', async () => {
  await openSheetWithName('Spring bundle');
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});
