import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

function simplify({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** 'granted', 'denied', or 'undetermined' while the system is still willing to ask. */
export const readPermission = async () => simplify(await Notifications.getPermissionsAsync());
export const askPermission = async () => simplify(await Notifications.requestPermissionsAsync());
export const openSystemSettings = () => Linking.openSettings();
