import { screen, userEvent } from '@testing-library/react-native';

import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

async function chooseOption(name: string) {
  await pressButton('Options for Glow serum launch');
  await pressButton(name);
}

it('opens the options on a long press', async () => {
  await renderApp({ projects: [createTestProject()] });

  await userEvent.longPress(screen.getByRole('button', { name: /^Glow serum launch/ }));

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

it('renames a project', async () => {
  await renderApp({ projects: [createTestProject()] });
  await chooseOption('Rename');

  await userEvent.paste(screen.getByLabelText('Name'), 'Spring bundle');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Spring bundle,/ })).toBeOnTheScreen();
});

it('deletes a project after confirmation', async () => {
  await renderApp({ projects: [createTestProject()] });
  await chooseOption('Delete project');

  await pressButton('Delete project');

  expect(screen.getByText('Create your first project')).toBeOnTheScreen();
});

it('keeps a project when its deletion is cancelled', async () => {
  await renderApp({ projects: [createTestProject()] });
  await chooseOption('Delete project');

  await pressButton('Cancel');

  expect(screen.getByText('1 project')).toBeOnTheScreen();
});

it('names the videos that a deletion would lose', async () => {
  const project = createTestProject({
    exportedCodes: ['H1-D1-C1', 'H2-D1-C1'],
    exportOverrides: { 'H2-D1-C1': { saveStatus: 'not-saved' } },
  });
  await renderApp({ projects: [project] });

  await chooseOption('Delete project');

  expect(screen.getByText('1 video not in Photos will be lost')).toBeOnTheScreen();
  expect(screen.getByText('H2-D1-C1')).toBeOnTheScreen();
});

it('warns that a deletion stops the export of the project', async () => {
  await renderApp({ projects: [createTestProject({ queuedCodes: ['H1-D1-C1'] })] });

  await chooseOption('Delete project');

  expect(screen.getByText(/Its export will stop/)).toBeOnTheScreen();
});
