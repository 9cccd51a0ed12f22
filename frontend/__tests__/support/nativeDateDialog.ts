import { NativeModules } from 'react-native';

export const nativeDialog = { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() };

// On Android, the date picker library requires all four of its native modules when it loads.
Object.assign(NativeModules, {
  RNCDatePicker: nativeDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
