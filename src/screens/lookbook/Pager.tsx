import { DURATIONS_MS } from '@silkfold/core/theme/tokens';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_THRESHOLD_PX = 12;
const VELOCITY_PROJECTION_SECONDS = 0.25;
const MAX_OVERSCROLL_PAGES = 0.12;
const TIMING_CONFIG = { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) };

export interface PagingProps {
  pageIndex: number;
  pageCount: number;
  onSelectPage: (pageIndex: number) => void;
}

interface PagerProps extends PagingProps {
  renderPage: (pageIndex: number) => ReactNode;
}

/** Swipes between pages. Only the current page and its neighbours are mounted, which also preloads their photos. */
export function Pager({ pageIndex, pageCount, onSelectPage, renderPage }: PagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const position = useSharedValue(pageIndex);
  const minIndex = Math.max(0, pageIndex - 1);
  const maxIndex = Math.min(pageCount - 1, pageIndex + 1);

  useLayoutEffect(() => {
    // After a jump, the animation starts from the nearest mounted page.
    position.set(clamp(position.get(), pageIndex - 1, pageIndex + 1));
    position.set(withTiming(pageIndex, TIMING_CONFIG));
  }, [pageIndex, position]);

  const swipeGesture = Gesture.Pan()
    .withTestId('lookbook-swipe')
    .activeOffsetX([-SWIPE_THRESHOLD_PX, SWIPE_THRESHOLD_PX])
    .failOffsetY([-SWIPE_THRESHOLD_PX, SWIPE_THRESHOLD_PX])
    .onUpdate(({ translationX }) => {
      const draggedPosition = pageIndex - translationX / width;
      position.set(
        clamp(draggedPosition, minIndex - MAX_OVERSCROLL_PAGES, maxIndex + MAX_OVERSCROLL_PAGES),
      );
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedOffset = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const targetIndex = clamp(
        Math.round(pageIndex - projectedOffset / width),
        minIndex,
        maxIndex,
      );
      position.set(withTiming(targetIndex, TIMING_CONFIG));
      scheduleOnRN(onSelectPage, targetIndex);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID="lookbook-pager" collapsable={false} style={styles.pager}>
        {[...new Set([minIndex, pageIndex, maxIndex])].map((index) => (
          <PageFrame key={index} index={index} isCurrent={index === pageIndex} position={position}>
            {renderPage(index)}
          </PageFrame>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageFrameProps {
  index: number;
  isCurrent: boolean;
  /** The scroll position in pages. */
  position: SharedValue<number>;
  children: ReactNode;
}

function PageFrame({ index, isCurrent, position, children }: PageFrameProps): ReactNode {
  const { width } = useWindowDimensions();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
