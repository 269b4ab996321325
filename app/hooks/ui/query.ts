import type { Failure } from "../../services/sync/failure"

/** What every read gives, wherever its data came from. With neither data nor a failure, it is still on its way. */
export interface Query<Data> {
	data: Data | undefined
	failure: Failure | undefined
	retry: () => void
}

export interface OlderPages {
	hasMore: boolean
	isLoading: boolean
	failure: Failure | undefined
	load: () => void
}

export interface PagedQuery<Item> extends Query<Item[]> {
	older: OlderPages
}
