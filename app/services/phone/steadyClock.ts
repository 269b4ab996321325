/** Milliseconds on a clock that nobody can set. On iOS, and in most browsers, it stops while the device sleeps. */
export function steadyNow(): number {
	return performance.now()
}
