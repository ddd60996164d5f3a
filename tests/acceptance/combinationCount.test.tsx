import { screen } from '@testing-library/react-native';

import { pressButton } from '../screens/pressButton';
import { renderProjectScreen } from '../screens/projectScreen';

it('acceptance check 2: five takes in each default part show "5 × 5 × 5 = 125"', async () => {
  const { services } = await renderProjectScreen({ takeCounts: [0, 0, 0] });
  services.photoLibrary.setSelection(['a.mov', 'b.mov', 'c.mov', 'd.mov', 'e.mov']);

  await pressButton('Add takes to Hook');
  await pressButton('Add takes to Body');
  await pressButton('Add takes to Close');

  expect(await screen.findByText('5 × 5 × 5 = 125')).toBeOnTheScreen();
});

it('acceptance check 3: an empty Close part disables Generate 5, and the hint names Close', async () => {
  const { getPathname } = await renderProjectScreen({ takeCounts: [5, 5, 0] });

  await pressButton('Generate 5');

  expect(screen.getByRole('button', { name: 'Generate 5' })).toBeDisabled();
  expect(screen.getByText('Add a take to Close to generate')).toBeOnTheScreen();
  expect(getPathname()).toBe('/project/project-1');
});
