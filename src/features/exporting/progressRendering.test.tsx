import { act } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';

import { exportBatch, holdRenders } from '../../../tests/screens/exportScreens';

// Every part of the screen contains text, so the calls of AppText show which parts render.
jest.mock('@/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/AppText').AppText),
}));

/** Starts three renders at 50%, reports `fraction` for the first, and returns the texts that render again. */
async function getTextsRenderedByProgress(fraction: number) {
  const { services } = await exportBatch({}, { beforeLaunch: holdRenders });
  jest.mocked(AppText).mockClear();
  act(() => services.mediaProcessor.controls.render.calls[0].onProgress(fraction));
  return jest.mocked(AppText).mock.calls.map(([{ children }]) => children);
}

it('re-renders only the overall percentage and the status of one row on a progress event', async () => {
  expect(await getTextsRenderedByProgress(0.75)).toEqual(['58%', 'Rendering', '75%']);
});

it('re-renders nothing on a progress event that changes no displayed value', async () => {
  expect(await getTextsRenderedByProgress(0.505)).toEqual([]);
});
