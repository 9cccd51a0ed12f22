import '@expo/metro-runtime';

import {
  type Dependencies,
  DependenciesContext,
  nativeDependencies,
} from '@/services/platform/dependencies';
import { darkColors } from '@/theme/colors';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';

import { requestTestIdToken } from './AccountChooser';
import { API_URL } from './apiUrl';
import { browserFakes } from './browserFakes';
import { installBrowserStyles } from './browserStyles';
import { DialogHost } from './DialogHost';

const PHONE_WIDTH = 430;

const isBrowser = Platform.OS === 'web';
const routes = require.context('../app');

const dependencies: Dependencies = {
  ...nativeDependencies,
  ...(isBrowser && browserFakes),
  apiUrl: API_URL,
  requestGoogleIdToken: requestTestIdToken,
};

function DevApp() {
  return (
    <View style={styles.window}>
      <View style={[styles.app, isBrowser && styles.phoneWidth]}>
        <DependenciesContext value={dependencies}>
          <ExpoRoot context={routes} />
          <DialogHost />
        </DependenciesContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: darkColors.divider },
  app: { flex: 1, width: '100%', overflow: 'hidden' },
  phoneWidth: { maxWidth: PHONE_WIDTH },
});

if (isBrowser) installBrowserStyles();
registerRootComponent(DevApp);
