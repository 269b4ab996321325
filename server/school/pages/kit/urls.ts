export const ROOT = "/office"

export type UrlValues = Record<string, string | number | null | undefined>

/** The address with these values in its query. An empty one is taken out. */
export function withQuery(url: string, values: UrlValues): string {
	const { pathname, searchParams, hash } = new URL(url, "http://office")
	for (const [name, value] of Object.entries(values)) {
		if ((value ?? "") === "") searchParams.delete(name)
		else searchParams.set(name, String(value))
	}
	return pathname + (searchParams.size > 0 ? `?${searchParams}` : "") + hash
}

/** Fills the path's `:names`, and puts the other values in the query. */
export function urlOf(path: string, values: UrlValues = {}): string {
	const query = { ...values }
	const filled = path.replace(/:(\w+)/g, (_match, name: string) => {
		query[name] = null
		return encodeURIComponent(values[name] ?? "")
	})
	return withQuery(filled, query)
}

/** An address that came from a browser, if it leads to the office's pages, and otherwise their first page. */
export function ownUrl(given: unknown): string {
	if (typeof given !== "string" || !given.startsWith(ROOT)) return ROOT
	const url = withQuery(given, {})
	return /^\/office(?:[/?#]|$)/.test(url) ? url : ROOT
}
