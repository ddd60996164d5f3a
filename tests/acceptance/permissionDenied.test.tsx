import { screen } from '@testing-library/react-native';

import { pressButton } from '../screens/pressButton';
import { renderProjectScreen } from '../screens/projectScreen';

it('acceptance check 11: without photo permission, Add takes shows the explanation with "Open Settings"', async () => {
  const { services } = await renderProjectScreen({ takeCounts: [0, 0, 0] });
  services.photoLibrary.setPermission('denied');

  await pressButton('Add takes to Hook');

  expect(screen.getByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
});
