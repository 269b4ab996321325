/** A page has no say in the browser's tab previews, beyond the cover that it draws while hidden. */
export async function hideFromAppSwitcher(): Promise<void> {}
