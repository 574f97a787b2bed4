/** A phone has real apps to open. The browser's twin of this file offers stand-ins. */
export function PreviewApps() {
  return null;
}
