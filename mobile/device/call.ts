import { openURL } from 'expo-linking';

/** Opens the dialler with the number ready. False on a device that has none, such as a tablet. */
export function call(phone: string): Promise<boolean> {
  return openURL(`tel:${phone}`).catch(() => false);
}
