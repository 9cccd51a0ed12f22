import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from '@/hooks/useAppNavigation';
import { useDependencies } from '@/services/platform/dependencies';

/**
 * Asks before Cancel, Android's back button or iOS's swipe discards unsaved changes.
 * `closeModal` leaves without asking, for use after a save.
 */
export function useModalExit(hasUnsavedChanges: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const { confirmAction } = useDependencies();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, async ({ data }) => {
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

  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing]);

  return { isClosing, closeModal: () => setIsClosing(true) };
}
