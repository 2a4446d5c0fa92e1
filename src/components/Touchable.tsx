import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../design/tokens';
import { usePressHandler, type PressHandler } from './usePressHandler';

type TouchableProps = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a button role, pressed feedback and double-tap protection. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        (pressed || pressableProps.disabled) && { opacity: PRESSED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
