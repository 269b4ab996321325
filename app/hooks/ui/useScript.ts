import useSWR from "swr"
import { Failure } from "../../services/sync/failure"
import type { Query } from "./query"

/** A part of the web app that loads apart. If it does not arrive, it is asked for again as any read is. */
export function useScript<Module>(name: string, load: () => Promise<Module>): Query<Module> {
	const { data, error, mutate } = useSWR<Module, Error>(`script/${name}`, load)
	return { data, failure: error && new Failure("offline"), retry: () => void mutate() }
}
