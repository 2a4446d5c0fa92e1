import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../design/theme';

/** Hidden from screen readers: each overlay has a labelled control that dismisses it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
