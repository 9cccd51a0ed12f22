import { Stack } from 'expo-router';

// The routes in this directory open inside whichever tab is selected.
export const unstable_settings = {
  anchor: 'index',
  search: { anchor: 'search' },
  profile: { anchor: 'profile' },
};

export default function TabStackLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
