/** Expo writes this setting into the bundle when it is built. */
export const serverUrl = () => process.env.EXPO_PUBLIC_API_URL;
