// A phone app's files and storage are its own already.

export function keepAppOnDevice(): void {}

export async function askToKeepStorage(): Promise<void> {}
