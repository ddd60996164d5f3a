import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestProject } from '../../tests/createTestProject';
import { pressButton } from '../../tests/screens/pressButton';
import { advanceTimers, renderApp } from '../../tests/screens/renderApp';

async function showDeletionToast() {
  await renderApp({ projects: [createTestProject()] });
  await pressButton('Options for Glow serum launch');
  await pressButton('Delete project');
  await pressButton('Delete project');
}

it('is announced to screen readers', async () => {
  await showDeletionToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Project deleted');
});

it('stays visible above a sheet route that opens after it', async () => {
  await showDeletionToast();

  await pressButton('Add project');

  expect(screen.getByRole('alert')).toHaveTextContent('Project deleted');
});

it('disappears by itself', async () => {
  await showDeletionToast();

  await advanceTimers(4000);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
