import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

// These tests depend on the library's own timing, which the shared mock omits.
jest.unmock('@gorhom/bottom-sheet');

const HANDLE_SIZE = { width: 390, height: 25 };

async function renderSheet({ hostWidth = 390 } = {}) {
  const onClose = jest.fn();
  const createElement = (isOpen) => (
    <GestureHandlerRootView>
      <SheetHost>
        <Sheet title="Filter" isFullHeight isOpen={isOpen} onClose={onClose} />
      </SheetHost>
    </GestureHandlerRootView>
  );
  const measuredViews = new Set();

  async function measureNewViews(layout) {
    const views = screen.UNSAFE_root.findAll(
      (view) => view.type === 'View' && view.props.onLayout && !measuredViews.has(view),
    );
    for (const view of views) {
      measuredViews.add(view);
      await act(async () => view.props.onLayout({ nativeEvent: { layout } }));
    }
  }

  /** Lets a closing, an opening and another closing transition run. */
  async function finishTransitions() {
    for (let step = 0; step < 10; step += 1) {
      await act(() => jest.advanceTimersByTimeAsync(150));
      await measureNewViews(HANDLE_SIZE);
    }
  }

  await renderAsync(createElement(false));
  await measureNewViews({ width: hostWidth, height: 844 });
  const setIsOpen = (isOpen) => screen.rerenderAsync(createElement(isOpen));
  return { onClose, setIsOpen, finishTransitions };
}

it('closes when it is closed before it has been measured', async () => {
  const { setIsOpen, finishTransitions } = await renderSheet();
  await setIsOpen(true);
  await screen.findByText('Filter');

  await setIsOpen(false);
  await finishTransitions();

  expect(screen.queryByText('Filter')).not.toBeOnTheScreen();
});

it('opens again after it was closed before its first frame', async () => {
  const { setIsOpen, finishTransitions } = await renderSheet();
  await setIsOpen(true);
  await setIsOpen(false);
  await finishTransitions();

  await setIsOpen(true);
  await finishTransitions();

  expect(screen.getByText('Filter')).toBeOnTheScreen();
});

it('stays open when it is reopened during its closing transition', async () => {
  const { onClose, setIsOpen, finishTransitions } = await renderSheet();
  await setIsOpen(true);
  await finishTransitions();

  await setIsOpen(false);
  await setIsOpen(true);
  await finishTransitions();

  expect(screen.getByText('Filter')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('centres a 640-point sheet in its host, whatever the width of the window', async () => {
  await renderSheet({ hostWidth: 704 });

  expect(screen.UNSAFE_getByType(BottomSheetModal.type).props.style.marginHorizontal).toBe(32);
});

it('exposes neither its background nor its handle to screen readers', async () => {
  const { setIsOpen, finishTransitions } = await renderSheet();

  await setIsOpen(true);
  await finishTransitions();

  expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
});
