/** Android has no shield, and the preview's reads the balance for itself. */
export function updateShieldLook(): void {}
