import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlumMark } from '../PlumMark';
import { Column } from './Column';
import { ScreenLayout } from './ScreenLayout';

/** The page of a failure that replaces the whole app. It has no header, so it shows the mark. */
export function FailureLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenLayout>
      <Column gap="xl" style={styles.content}>
        <Column align="center">
          <PlumMark />
        </Column>
        {children}
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
