import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../containers/layout-styles';

const SetSheetContext = createContext<(sheet: ReactNode) => void>(() => {});

interface ChildrenProps {
  children: ReactNode;
}

/**
 * Draws the open sheet over `children`. React Native's Modal is not used: on
 * iOS, react-native-share dismisses the controller that it presents from, which
 * can leave a Modal stuck over the app.
 */
export function SheetHost({ children }: ChildrenProps): ReactElement {
  const [sheet, setSheet] = useState<ReactNode>(null);
  return (
    <SetSheetContext value={setSheet}>
      <View
        collapsable={false}
        aria-hidden={sheet !== null}
        style={layoutStyles.fill}
      >
        {children}
      </View>
      {sheet}
    </SetSheetContext>
  );
}

/** Renders `children` in the SheetHost while it is mounted. */
export function SheetPortal({ children }: ChildrenProps): null {
  const setSheet = useContext(SetSheetContext);
  useLayoutEffect(() => {
    setSheet(children);
    return () => setSheet(null);
  }, [children, setSheet]);
  return null;
}
