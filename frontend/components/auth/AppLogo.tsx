import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export function AppLogo() {
  return (
    <Image source={require('@/assets/splash-icon.png')} accessibilityLabel="" style={styles.logo} />
  );
}

const styles = StyleSheet.create({ logo: { width: 52, height: 52 } });
