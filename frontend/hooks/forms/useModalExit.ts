import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { goBack } from '@/hooks/useAppNavigation';
import { useDependencies } from '@/services/platform/dependencies';

/**
 * Asks before Cancel, Android's back button or iOS's swipe discards unsaved changes.
 * `closeModal` leaves without asking, for use after a save.
 */
export function useModalExit(hasUnsavedChanges: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const { confirmAction } = useDependencies();
  // As state, it would render the form and its navigator once more before the modal closes.
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosingRef.current) return navigation.dispatch(data.action);
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
    });
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  function closeModal() {
    // A save can end after the user has left, and must not close the screen that is open then.
    if (isClosingRef.current || !navigation.isFocused()) return;
    isClosingRef.current = true;
    goBack();
  }

  return { isClosing: () => isClosingRef.current, closeModal };
}
