// Replacements for the phone features that the browser preview lacks.

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { DatePickerProps } from '@/services/platform/DatePicker';
import type { Dependencies } from '@/services/platform/dependencies';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { textVariants } from '@/theme/typography';
import { formatIsoDate } from '@/utils/dates';
import { parseISO } from 'date-fns/parseISO';
import { getDocumentAsync } from 'expo-document-picker';

import { showDialog } from './DialogHost';

function BrowserDatePicker({ value, minimumDate, maximumDate, onSelect }: DatePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date"
      required
      defaultValue={formatIsoDate(value)}
      min={formatIsoDate(minimumDate)}
      max={formatIsoDate(maximumDate)}
      onChange={({ target }) => target.validity.valid && onSelect(parseISO(target.value))}
      style={{
        colorScheme: scheme,
        color: colors.text,
        background: colors.page,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radii.md,
        fontFamily: textVariants.large.fontFamily,
        fontSize: textVariants.large.fontSize,
        padding: spacing.md,
        marginBottom: spacing.lg,
      }}
    />
  );
}

export const browserFakes: Omit<Dependencies, 'apiUrl' | 'requestGoogleIdToken'> = {
  DatePicker: BrowserDatePicker,

  secureStore: {
    getItemAsync: async (key) => localStorage.getItem(key),
    setItemAsync: async (key, value) => localStorage.setItem(key, value),
    deleteItemAsync: async (key) => localStorage.removeItem(key),
  },

  // A browser cannot set headers, so the dev server reads the token from the subprotocols.
  openWebSocket: (url, token) => new WebSocket(url, ['bearer', token]),

  setNativeColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme ?? 'light dark';
  },

  async confirmAction({ title, message, confirmTitle, cancelTitle = 'Cancel' }) {
    const isConfirmed = await showDialog<boolean>(title, (closeDialog) => (
      <>
        <Text color="textSecondary">{message}</Text>
        <Button title={confirmTitle} variant="destructive" onPress={() => closeDialog(true)} />
        <Button title={cancelTitle} variant="secondary" onPress={() => closeDialog(false)} />
      </>
    ));
    return isConfirmed ?? false;
  },

  shareText: (message) =>
    showDialog('Share', (closeDialog) => (
      <>
        <Text selectable>{message}</Text>
        <Button title="Close" variant="secondary" onPress={() => closeDialog(null)} />
      </>
    )),

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },

  // A download belongs to the browser.
  deleteSharedFiles() {},

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, formValue: file, deleteCopy: () => {} } : null;
  },
};
