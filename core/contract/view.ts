import { z } from "zod"

interface ViewOptions<Query extends z.ZodObject> {
	query?: Query
	/** The query parameter that tells one view of this kind from another. */
	keyedBy?: keyof z.infer<Query> & string
}

/**
 * One kind of reply that a phone keeps offline, and the route that gives it by itself. A view's id is the
 * route's `:id`, or the value of `keyedBy`, or both with a slash between.
 */
export interface ViewDefinition<
	Schema extends z.ZodType = z.ZodType,
	Query extends z.ZodObject = z.ZodObject,
> {
	schema: Schema
	route: string
	query: Query
	/** The route's `id` and query for a view's id. */
	requestOf: (viewId: string) => { id: string } & Record<string, string>
	path: (viewId: string) => string
}

const NO_QUERY = z.object({})

export function defineView<Schema extends z.ZodType, Query extends z.ZodObject = typeof NO_QUERY>(
	route: string,
	schema: Schema,
	{ query = NO_QUERY as z.ZodObject as Query, keyedBy }: ViewOptions<Query> = {},
): ViewDefinition<Schema, Query> {
	function requestOf(viewId: string): { id: string } & Record<string, string> {
		const [id = "", key] = route.includes(":id") ? viewId.split("/") : ["", viewId]
		return keyedBy && key ? { id, [keyedBy]: key } : { id }
	}
	function path(viewId: string): string {
		const { id, ...key } = requestOf(viewId)
		return [route.replace(":id", id), ...Object.entries(key).map((pair) => pair.join("="))].join("?")
	}
	return { schema, route, query, requestOf, path }
}
