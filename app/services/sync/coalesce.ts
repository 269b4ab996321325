/** Runs `work` one at a time. Calls made during a run share one further run, and resolve after it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
	let running: Promise<void> | null = null
	let isAskedAgain = false

	async function loop(): Promise<void> {
		try {
			do {
				isAskedAgain = false
				await work()
			} while (isAskedAgain)
		} finally {
			running = null
		}
	}

	return () => {
		isAskedAgain = true
		return (running ??= Promise.resolve().then(loop))
	}
}
