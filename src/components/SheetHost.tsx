import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../theme/layout';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);
const HostWidthContext = createContext(0);

/** Shows sheets above `children`, which it hides from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const [width, setWidth] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={layoutStyles.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <HostWidthContext value={width}>{children}</HostWidthContext>
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

/** On an iPad, the host in a modal screen is narrower than the window. */
export function useSheetHostWidth(): number {
  return useContext(HostWidthContext);
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenCount = useContext(OpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [isOpen, setOpenCount]);
}
