import { screen, userEvent } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { deleteTake } from '@/domain/takeEditing';

import { createTestProject } from '../../../tests/createTestProject';
import { pressButton } from '../../../tests/screens/pressButton';
import { renderApp } from '../../../tests/screens/renderApp';

const HISTORY_URL = '/project/project-1/history';

/** Has two exports. `overrides` applies to H1-D1-C1. */
function createProject(overrides = {}) {
  return createTestProject({
    name: 'Glow',
    exportedCodes: ['H1-D1-C1', 'H2-D4-C1'],
    exportOverrides: { 'H1-D1-C1': overrides },
  });
}

function renderHistory(overrides = {}) {
  return renderApp({ url: HISTORY_URL, projects: [createProject(overrides)] });
}

describe('the list', () => {
  it('explains itself when nothing is exported', async () => {
    await renderApp({ url: HISTORY_URL, projects: [createTestProject()] });

    expect(screen.getByRole('heading', { name: 'Nothing exported yet' })).toBeOnTheScreen();
  });

  it('shows the time and settings of an export', async () => {
    await renderHistory({
      exportedAt: new Date('2026-01-05T18:02').toISOString(),
      resolution: '4K',
      codec: 'HEVC',
    });

    expect(screen.getByText('18:02 · 4K · 30 fps · HEVC')).toBeOnTheScreen();
  });

  it('starts each day with a heading', async () => {
    await renderHistory({ exportedAt: new Date('2026-01-05T18:02').toISOString() });

    expect(screen.getByRole('heading', { name: 'Jan 5' })).toBeOnTheScreen();
  });

  it('marks an export whose take was deleted', async () => {
    await renderApp({ url: HISTORY_URL, projects: [deleteTake(createProject(), 'project-1-H1')] });

    expect(screen.getByRole('button', { name: 'H1-D1-C1' })).toHaveTextContent(/Source removed/);
  });

  it('marks an export that is not in the photo library', async () => {
    await renderHistory({ saveStatus: 'not-saved' });

    expect(screen.getByRole('button', { name: 'H1-D1-C1' })).toHaveTextContent(/Not in Photos/);
  });

  it('copies a code', async () => {
    await renderHistory();

    await pressButton('Copy code H2-D4-C1');

    expect(await getStringAsync()).toBe('H2-D4-C1');
  });

  it('searches by take code', async () => {
    await renderHistory();

    await userEvent.type(screen.getByLabelText('Search by code'), 'd4');

    expect(screen.getByLabelText(/^Copy code/)).toHaveAccessibleName('Copy code H2-D4-C1');
  });

  it('filters to videos that are not posted', async () => {
    await renderHistory({ isPosted: true });

    await pressButton('Not posted');

    expect(screen.getByLabelText(/^Copy code/)).toHaveAccessibleName('Copy code H2-D4-C1');
  });

  it('shares the history as a CSV file named after the project', async () => {
    const { services } = await renderHistory();

    await pressButton('Share as spreadsheet');

    expect(services.shareSheet.controls.shareFiles.calls).toEqual([
      { paths: [expect.stringMatching(/\/glow_history\.csv$/)], mimeType: 'text/csv' },
    ]);
  });
});

describe('the options of an export', () => {
  it('opens the player', async () => {
    const { getPathname } = await renderHistory();
    await pressButton('H1-D1-C1');

    await pressButton('Play');

    expect(getPathname()).toBe('/project/project-1/export-player');
  });

  it('shares the file', async () => {
    const { services } = await renderHistory();
    await pressButton('H1-D1-C1');

    await pressButton('Share');

    expect(services.shareSheet.controls.shareFiles.calls).toMatchObject([
      { paths: ['cache/renders/exports/glow_H1-D1-C1.mp4'] },
    ]);
  });

  it('saves a video that is not in the photo library', async () => {
    const { services } = await renderHistory({ saveStatus: 'not-saved' });
    await pressButton('H1-D1-C1');

    await pressButton('Save to Photos');

    expect(services.photoLibrary.savedFileNames).toEqual(['glow_H1-D1-C1.mp4']);
  });

  it('explains a denied permission on saving', async () => {
    const { services } = await renderHistory({ saveStatus: 'not-saved' });
    services.photoLibrary.setPermission('denied');
    await pressButton('H1-D1-C1');

    await pressButton('Save to Photos');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('points to the photo library after a cache purge', async () => {
    const { services } = await renderHistory();
    services.fileStorage.purgeCache();

    await pressButton('H1-D1-C1');

    expect(screen.getByText('Find this video in Photos')).toBeOnTheScreen();
  });

  it('marks the video as posted', async () => {
    await renderHistory();
    await pressButton('H1-D1-C1');

    await userEvent.press(screen.getByRole('switch', { name: 'Posted' }));
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'H1-D1-C1' })).toHaveTextContent(/Posted/);
  });
});

describe('entering results', () => {
  async function submitResults(views, sales) {
    await pressButton('H1-D1-C1');
    await pressButton('Views and sales');
    await userEvent.paste(screen.getByLabelText('Views'), views);
    await userEvent.paste(screen.getByLabelText('Sales'), sales);
    await pressButton('Save results');
  }

  it('marks the video as posted and keeps the counts across a relaunch', async () => {
    const { relaunchApp } = await renderHistory();

    await submitResults('12,400', '1');
    await relaunchApp(HISTORY_URL);

    expect(screen.getByText('Posted · 12.4K views · 1 sale')).toBeOnTheScreen();
  });

  it('removes a count that is emptied', async () => {
    await renderHistory({ isPosted: true, viewCount: 900, saleCount: 3 });

    await submitResults('900', '');

    expect(screen.getByText('Posted · 900 views')).toBeOnTheScreen();
  });

  it('shows a message for an ambiguous number', async () => {
    await renderHistory();

    await submitResults('12.400', '');

    expect(
      screen.getByText('12.400 can be read in two ways. Type the whole number, like 12400.'),
    ).toBeOnTheScreen();
  });
});
