import { Alert } from 'react-native';

export const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

export function pressAlertButton(title: string): void {
  const button = showAlert.mock.lastCall?.[2]?.find(({ text }) => text === title);
  if (!button?.onPress) throw new Error(`The last alert has no button with title "${title}".`);
  button.onPress();
}
