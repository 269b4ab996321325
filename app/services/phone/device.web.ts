export function deviceName(): string {
	return `Web, ${navigator.platform}`
}
