/** Android has no Screen Time, so the App Picker never offers this. */
export function SystemPicker() {
  return null;
}
