import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { exportFirstVideo } from '../../../tests/screens/exportScreens';

// Export Progress covers Projects, whose card shows the exported count.

it('does not update a covered screen during an export', async () => {
  await exportFirstVideo();

  expect(screen.getByText('0 exported', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('updates a screen that regains focus during an export', async () => {
  await exportFirstVideo();

  act(() => router.back());

  expect(screen.getByText('1 exported')).toBeOnTheScreen();
});
