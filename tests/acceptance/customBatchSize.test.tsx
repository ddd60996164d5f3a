import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../screens/pressButton';
import { renderProjectScreen } from '../screens/projectScreen';

it('acceptance check 9: with Pro, Other and 37 give 37 candidates', async () => {
  const { getPathname } = await renderProjectScreen({}, { isPro: true });

  await pressButton('Other');
  await userEvent.type(screen.getByLabelText('Number of videos'), '37');
  await pressButton('Generate 37 videos');

  expect(getPathname()).toBe('/project/project-1/review');
  expect(screen.getByText(/^37 videos/)).toBeOnTheScreen();
});

it('acceptance check 9: for a free user, Other opens the Paywall', async () => {
  const { getPathname } = await renderProjectScreen();

  await pressButton('Other');

  expect(getPathname()).toBe('/paywall');
});
