import { Alert } from 'react-native';

type Confirmation = {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
};

/** Asks before a destructive action. Dismissing the alert counts as Cancel. */
export function confirmAction({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelTitle, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmTitle, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
