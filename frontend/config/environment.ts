// Expo inlines these variables at build time. See .env.example.
export const environment = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
  googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
};
