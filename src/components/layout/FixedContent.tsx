import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

type FixedContentProps = ViewProps & {
  /** The part of the keyboard's height that covers the safe area below the content. */
  bottomInset: number;
};

/** Shrinks while the keyboard is open, so that a child list can show its last row. */
export function FixedContent({
  bottomInset,
  style,
  ...viewProps
}: FixedContentProps): ReactElement {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const marginBottom = Math.max(keyboardHeight - bottomInset, 0);
  return <View style={[{ flex: 1, marginBottom }, style]} {...viewProps} />;
}
