import { SPACING } from '@silkfold/core/theme/tokens';
import { useEffect, useRef, type PointerEvent, type ReactNode } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

/** Dispatching this event on the app's window has the effect of a pull-down. */
export const PULL_DOWN_EVENT = 'silkfold-pull-down';

const PULL_DISTANCE_PX = 80;

/** Stands in for RefreshControl, which does nothing in a browser. A downward mouse drag is a pull-down. */
export function PreviewRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const startYRef = useRef(Infinity);

  useEffect(() => {
    if (!onRefresh) return;
    window.addEventListener(PULL_DOWN_EVENT, onRefresh);
    return () => window.removeEventListener(PULL_DOWN_EVENT, onRefresh);
  }, [onRefresh]);

  function finishDrag(event: PointerEvent): void {
    if (event.clientY - startYRef.current >= PULL_DISTANCE_PX) onRefresh?.();
    startYRef.current = Infinity;
  }

  return (
    <View style={style}>
      {refreshing && <ActivityIndicator color={tintColor} style={{ padding: SPACING.md }} />}
      <div
        style={{ display: 'contents' }}
        onDragStart={(event) => event.preventDefault()}
        onPointerDownCapture={(event) => (startYRef.current = event.clientY)}
        onPointerUpCapture={finishDrag}
      >
        {children}
      </div>
    </View>
  );
}
