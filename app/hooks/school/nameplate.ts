import useSWR from "swr"
import useSWRImmutable from "swr/immutable"
import { refreshNameplate, savedNameplate } from "../../stores/nameplate"

/** Needs no account. Until the server answers, it is the name that this phone last saw. */
export function useSchoolName(): string | null {
	const { data: saved } = useSWRImmutable("savedNameplate", savedNameplate)
	const { data: fresh } = useSWR("nameplate", refreshNameplate)
	return (fresh ?? saved)?.name ?? null
}
