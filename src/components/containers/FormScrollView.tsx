import {
  createContext,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

type FieldRevealer = (field: View | null) => void;

const FieldRevealerContext = createContext<FieldRevealer>(() => {});

/** A field passes its view when it gains focus. */
export function useFieldRevealer(): FieldRevealer {
  return useContext(FieldRevealerContext);
}

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks the form. */
export function FormScrollView({
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);

  function revealField(field: View | null): void {
    focusedFieldRef.current = field;
    if (field && contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={() => revealField(focusedFieldRef.current)}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FieldRevealerContext value={revealField}>
          {children}
        </FieldRevealerContext>
      </View>
    </ScrollView>
  );
}
