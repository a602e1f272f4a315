import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { spaceTokens } from '@/design/tokens';
import { InvalidFieldsContext } from './InvalidFieldsContext';

interface FormBodyProps {
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  submitCount: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Holds a form's fields, and scrolls to the first invalid one after each submission. */
export function FormBody({
  scrollViewRef,
  submitCount,
  style,
  children,
}: FormBodyProps): ReactElement {
  const [invalidFields] = useState(() => new Set<View>());
  const bodyRef = useRef<View>(null);

  useEffect(() => {
    const body = bodyRef.current;
    if (!body || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, body))).then((tops) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spaceTokens.lg) });
    });
  }, [submitCount, invalidFields, scrollViewRef]);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <View ref={bodyRef} collapsable={false} style={style}>
        {children}
      </View>
    </InvalidFieldsContext>
  );
}
