/**
 * Calls `work` after the first turn of the event loop in which `count` does not grow, or once `patience` ms
 * have passed. Node takes in one new connection a turn, so a crowd that came together is heard one by one.
 */
export function atNextLull(count: () => number, patience: number, work: () => void): void {
	const deadline = performance.now() + patience
	function check(before: number): void {
		const now = count()
		if (now > before && performance.now() < deadline) setImmediate(check, now)
		else work()
	}
	setImmediate(check, 0)
}
