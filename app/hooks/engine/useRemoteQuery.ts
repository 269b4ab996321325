import useSWR from "swr"
import type { z } from "zod"
import type { Failure } from "../../services/sync/failure"
import type { Query } from "../ui/query"
import { useEngine } from "./useEngine"
import { useRetryAfterSync } from "./useRetryAfterSync"

/** A read that is of use only while fresh, so it is not saved. A null path asks for nothing. */
export function useRemoteQuery<Reply>(
	path: string | null,
	schema: z.ZodType<Reply>,
	refreshInterval?: number,
): Query<Reply> {
	const { userId, connection } = useEngine()
	const { data, error, mutate } = useSWR<Reply, Failure>(
		path === null ? null : [userId, path],
		() => connection.ask({ method: "GET", path: path ?? "" }, schema),
		{ refreshInterval },
	)
	useRetryAfterSync(error, mutate)
	return { data, failure: error, retry: () => void mutate() }
}
