import { useScaledWindowSize } from './useScaledWindowSize';

const MIN_SCALED_WIDTH = 240;

/** Returns whether text is so large that a long word needs the whole width of a card. */
export function useIsNarrowForText(): boolean {
  return useScaledWindowSize().width < MIN_SCALED_WIDTH;
}
