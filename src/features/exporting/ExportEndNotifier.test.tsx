import { screen } from '@testing-library/react-native';

import { exportFirstVideo } from '../../../tests/screens/exportScreens';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers } from '../../../tests/screens/renderApp';

it('reports an export that finishes after the user has left Export Progress', async () => {
  const { render } = await exportFirstVideo();
  await pressButton('Back');

  render.release();
  await advanceTimers();

  expect(screen.getByRole('alert')).toHaveTextContent('3 videos exported from Glow serum launch');
});

it('reports videos that fail after the user has left Export Progress', async () => {
  const { services, render } = await exportFirstVideo();
  await pressButton('Back');
  services.photoLibrary.controls.saveVideo.failNext(new Error('Injected failure'));

  render.release();
  await advanceTimers();

  expect(screen.getByRole('alert')).toHaveTextContent('1 video in Glow serum launch didn’t export');
});

it('shows no toast on Export Progress', async () => {
  const { render } = await exportFirstVideo();

  render.release();
  await advanceTimers();

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
