import { MINUTE, SECOND } from "./time"

const FIRST_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE]
const STEADY_DELAY = 10 * MINUTE

/** How long unsent work waits after its `attempts`-th failed try. */
export function retryDelay(attempts: number): number {
	return FIRST_DELAYS[attempts - 1] ?? STEADY_DELAY
}
