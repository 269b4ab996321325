import { MINUTE, SECOND, waitSchema } from "@school-diary/core"
import { onNetworkChange } from "../../services/phone/network"
import { onServerReply, type Failure } from "../../services/sync/failure"
import { currentAccount, useSession } from "../../stores/session"

/** A failure shows for at least this long, or its action would seem to have worked. */
const READING_TIME = 3 * SECOND

type Stop = () => void

function after(delay: number, listener: () => void): Stop {
	const timer = setTimeout(listener, delay)
	return () => clearTimeout(timer)
}

function watchCause({ code, body }: Failure, onPassed: () => void): Stop[] {
	switch (code) {
		case "offline":
			// With nobody signed in, nothing else calls the server.
			return useSession.getState().accounts.some(({ status }) => status === "active")
				? [onServerReply(onPassed)]
				: [onServerReply(onPassed), onNetworkChange(onPassed)]
		case "expired":
		case "revoked":
			return [useSession.subscribe((session) => currentAccount(session)?.status === "active" && onPassed())]
		case "rate_limited":
		case "too_many_attempts": {
			const wait = waitSchema.safeParse(body).data
			return [after(wait ? wait.retryAfter * SECOND : MINUTE, onPassed)]
		}
		default:
			return []
	}
}

/** Calls back once a failure's cause has gone by itself: no network, no session, or a wait. Returns what stops that. */
export function onCausePassed(failure: Failure, listener: () => void): Stop {
	const awaited = new Set(["passed", "read"])
	const arrive = (what: string) => (): void => {
		if (awaited.delete(what) && awaited.size === 0) listener()
	}
	const stops = watchCause(failure, arrive("passed"))
	if (stops.length > 0) stops.push(after(READING_TIME, arrive("read")))
	return () => stops.forEach((stop) => stop())
}
