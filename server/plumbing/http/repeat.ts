import type { Api } from "./api"

/** Runs work that no request waits for: a failure is logged, and does not end the process. */
export async function runLogged(api: Api, work: () => unknown): Promise<void> {
	try {
		await work()
	} catch (error) {
		api.log.error(error)
	}
}

export function repeatWhileOpen(api: Api, every: number, work: () => unknown): void {
	const timer = setInterval(() => void runLogged(api, work), every).unref()
	api.addHook("onClose", (_instance, done) => {
		clearInterval(timer)
		done()
	})
}
