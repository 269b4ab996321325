/** The web app talks to the server that served it. */
export function serverAddress(): string | null {
	return window.location.origin
}
