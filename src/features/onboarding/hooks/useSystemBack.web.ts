/** The browser's Back belongs to its history. */
export function useSystemBack(): void {}
