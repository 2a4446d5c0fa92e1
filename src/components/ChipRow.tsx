import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../design/tokens';
import { Row } from './layout/Row';

type ChipRowProps = {
  /** Wraps onto more lines. By default the row scrolls sideways, to the edges of the page. */
  wrap?: boolean;
  children: ReactNode;
};

export function ChipRow({ wrap = false, children }: ChipRowProps): ReactElement {
  if (wrap) {
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { rowGap: 2 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
