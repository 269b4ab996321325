// A phone app's files and storage are its own already.

export function startFromDevice(startApp: () => void): void {
	startApp()
}

export async function askToKeepStorage(): Promise<void> {}
