import { screen, userEvent } from '@testing-library/react-native';

import { createResultOptions } from '../../../tests/createResultOptions';
import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { advanceTimers, renderApp } from '../../../tests/screens/renderApp';

const VIEW_COUNTS = { H1: [9000, 9100, 9500], H4: [15_000, 17_200, 80_000], H5: [1200] };

async function renderResults(viewCountsByHook = VIEW_COUNTS) {
  await renderApp({
    url: '/project/project-1/history',
    projects: [createTestProject(createResultOptions(viewCountsByHook))],
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Results' }));
  await advanceTimers(300);
}

describe('Results', () => {
  it('teaches the steps before any result is entered', async () => {
    await renderResults({ H1: [null] });

    expect(screen.getByRole('heading', { name: 'Find your best takes' })).toBeOnTheScreen();
  });

  it('says what to tap after "Add results to a video"', async () => {
    await renderResults({ H1: [null] });

    await pressButton('Add results to a video');

    expect(screen.getByRole('alert')).toHaveTextContent('Tap a video, then Views and sales.');
  });

  it('names the best hook with its median and the number of videos', async () => {
    await renderResults();

    expect(screen.root).toHaveTextContent(/Best hook so far17\.2Kmedian views · 3 videosMake more with H4/);
  });

  it('says when a take has too few videos', async () => {
    await renderResults();

    expect(screen.getByText('1 video · too few to tell')).toBeOnTheScreen();
  });

  it('ranks the takes of another part', async () => {
    await renderResults();

    await pressButton('Body');

    expect(screen.getByRole('button', { name: 'Make more with D3' })).toBeOnTheScreen();
  });

  it('says when the other metric has no values', async () => {
    await renderResults();

    await pressButton('Ranked by Views');

    expect(screen.getByRole('heading', { name: 'No sales for Hook yet' })).toBeOnTheScreen();
  });

  it('opens the project with the best take pinned', async () => {
    await renderResults();

    await pressButton('Make more with H4');

    expect(screen.getByRole('button', { name: 'Clear selection' })).toBeOnTheScreen();
  });
});
