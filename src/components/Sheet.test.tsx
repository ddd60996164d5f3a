import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';

import { createTestProject } from '../../tests/createTestProject';
import { pressButton } from '../../tests/screens/pressButton';
import { advanceTimers, renderApp } from '../../tests/screens/renderApp';

async function openSheet() {
  await renderApp({ projects: [createTestProject()] });
  await pressButton('Options for Glow serum launch');
}

async function dragSheet(endEvent: { translationY: number; velocityY: number }, elapsedMs = 300) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...endEvent },
    { state: State.END, ...endEvent },
  ]);
  await advanceTimers(elapsedMs);
}

async function openEditedFormSheet() {
  await renderApp({ url: '/new-project' });
  await userEvent.type(screen.getByLabelText('Name'), 'Serum');
  await advanceTimers(300);
  return screen.getByLabelText('New project');
}

function getFocusedView() {
  const [focusedInstance] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  return screen.UNSAFE_getAllByType(View).find(({ instance }) => instance === focusedInstance).children[0];
}

const isSheetOpen = () => screen.queryByRole('button', { name: 'Rename' }) !== null;

it('hides the screen below from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Add project' })).not.toBeOnTheScreen();
});

it('moves the screen reader focus to its heading', async () => {
  await openSheet();

  expect(getFocusedView()).toHaveTextContent(/^Glow serum launch/);
});

it('moves the screen reader focus to a dialog that replaces it', async () => {
  await openSheet();

  await pressButton('Delete project');

  expect(getFocusedView()).toHaveTextContent(/^Delete “Glow serum launch”/);
});

it('closes on a press of the backdrop', async () => {
  await openSheet();

  await userEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));

  expect(isSheetOpen()).toBe(false);
});

it('closes after a long downward drag', async () => {
  await openSheet();

  await dragSheet({ translationY: 120, velocityY: 0 });

  expect(isSheetOpen()).toBe(false);
});

it('closes after a short, fast downward drag', async () => {
  await openSheet();

  await dragSheet({ translationY: 30, velocityY: 1200 });

  expect(isSheetOpen()).toBe(false);
});

it('stays open after a short, slow downward drag', async () => {
  await openSheet();

  await dragSheet({ translationY: 30, velocityY: 100 });

  expect(isSheetOpen()).toBe(true);
});

it('holds its position after a dismissing drag, so that it does not rise before it exits', async () => {
  const panel = await openEditedFormSheet();

  await dragSheet({ translationY: 120, velocityY: 0 }, 100);

  expect(panel).toHaveAnimatedStyle({ transform: [{ translateY: 120 }] });
});

it('returns to its position when a dismissing drag asks about typed text', async () => {
  const panel = await openEditedFormSheet();

  await dragSheet({ translationY: 120, velocityY: 0 }, 600);

  expect(panel).toHaveAnimatedStyle({ transform: [{ translateY: 0 }] });
});

it('closes on the hardware back button, which only Android has', async () => {
  await openSheet();

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(isSheetOpen()).toBe(Platform.select({ android: false, ios: true }));
});

it('keeps its content above the keyboard', async () => {
  jest
    .mocked(useReanimatedKeyboardAnimation)
    .mockReturnValue({ height: makeMutable(-300), progress: makeMutable(1) });

  await openSheet();

  expect(screen.getByLabelText('Glow serum launch')).toHaveAnimatedStyle({ paddingBottom: 312 });
});
