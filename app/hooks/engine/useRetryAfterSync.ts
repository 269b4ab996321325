import { useEffect } from "react"
import type { Failure } from "../../services/sync/failure"
import { useEngine } from "./useEngine"

/** A sync shows that the server answers, and may have changed its answer, so a failed read is tried again. */
export function useRetryAfterSync(failure: Failure | undefined, retry: () => unknown): void {
	const engine = useEngine()
	useEffect(() => failure && engine.onSynced(() => void retry()), [engine, failure, retry])
}
