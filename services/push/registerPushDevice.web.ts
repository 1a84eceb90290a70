/** expo-notifications has no push in a browser, so its user is notified by e-mail. */
export async function registerPushDevice(): Promise<boolean> {
  return false;
}
