import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';

type AddButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>;

/** Follows a list of fields or cards, and adds one more. */
export function AddButton(props: AddButtonProps): ReactElement {
  return <Button variant="link" icon="add-circle-outline" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
