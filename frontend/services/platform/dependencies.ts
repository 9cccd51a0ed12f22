import { type ComponentType, createContext, use } from 'react';
import { Appearance, Share } from 'react-native';

import { environment } from '@/config/environment';
import { requestGoogleIdToken } from '@/services/auth/google';
import type { SecureStore } from '@/services/auth/sessionStorage';
import type { ColorScheme } from '@/theme/theme';

import { DatePicker, type DatePickerProps } from './DatePicker';
import { confirmAction } from './dialogs';
import { deleteSharedFiles, pickFile, shareFile } from './files';
import { secureStore } from './secureStore';
import { openWebSocket } from './webSocket';

/** What the app takes from the platform. An entry point may provide other implementations. */
export type Dependencies = {
  apiUrl: string;
  secureStore: SecureStore;
  DatePicker: ComponentType<DatePickerProps>;
  requestGoogleIdToken: typeof requestGoogleIdToken;
  confirmAction: typeof confirmAction;
  openWebSocket: typeof openWebSocket;
  pickFile: typeof pickFile;
  shareFile: typeof shareFile;
  deleteSharedFiles: typeof deleteSharedFiles;
  shareText: (message: string) => Promise<unknown>;
  /** Sets the scheme of native views, such as alerts. Null follows the system. */
  setNativeColorScheme: (scheme: ColorScheme | null) => void;
};

export const nativeDependencies: Dependencies = {
  apiUrl: environment.apiUrl,
  secureStore,
  DatePicker,
  requestGoogleIdToken,
  confirmAction,
  openWebSocket,
  pickFile,
  shareFile,
  deleteSharedFiles,
  shareText: (message) => Share.share({ message }),
  setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
};

export const DependenciesContext = createContext(nativeDependencies);

export function useDependencies(): Dependencies {
  return use(DependenciesContext);
}
