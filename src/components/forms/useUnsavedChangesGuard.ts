import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { translate } from '../../i18n/translate';
import { requestConfirmation } from '../overlays/confirmationStore';

type UnsavedChangesGuard = {
  /** Call after saving or deleting. Runs `navigate`, by default going back, without asking. */
  leaveScreen: (navigate?: () => void) => void;
};

/** Asks before the back button, the swipe gesture or Android's back key discards edits. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isLeavingRef.current ||
      (await requestConfirmation({
        title: translate('common.discard.title'),
        message: translate('common.discard.message'),
        confirmLabel: translate('common.discard.confirm'),
        cancelLabel: translate('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function leaveScreen(navigate: () => void = navigation.goBack): void {
    isLeavingRef.current = true;
    navigate();
  }

  return { leaveScreen };
}
