/** A phone shows its own Screen Time prompt. The browser's twin of this file shows a stand-in. */
export function SystemPrompt() {
  return null;
}
