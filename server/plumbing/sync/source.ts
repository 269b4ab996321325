import type { DateRange, QuarterSpan, Role, ViewData, ViewKind, ViewRequest } from "@school-diary/core"
import type { z } from "zod"
import type { School, Viewer } from "../context"
import type { Json } from "../http/json"
import type { Scope } from "./changes"

/** Who reads, and when. */
export interface ReadContext extends Pick<School, "db" | "payments"> {
	viewer: Viewer
	now: number
	today: string
	quarters: QuarterSpan[]
	/** The dates that a phone keeps today. */
	range: DateRange
}

/** Who may read one kind of view, and how it is read. Both its route and sync are made from this. */
export interface ViewSource<Kind extends ViewKind> {
	summary: string
	access: "account" | Role
	/** For a view of a class, the classes that the viewer may ask about. A phone keeps it for each. */
	classes?: (context: ReadContext) => string[]
	/** Which ones a phone keeps, where there are several: dates, quarters or ids. */
	kept?: (context: ReadContext) => string[]
	/** Refuses what is not the viewer's, where `access` and `classes` cannot tell. */
	read: (context: ReadContext, request: ViewRequest<Kind>) => ViewData<Kind> | Json<ViewData<Kind>>
	/** Set on a view that changes with the date alone: it is sent again on each new day. A function picks by id. */
	daily?: true | ((id: string, context: ReadContext) => boolean)
	/** Set where `read` takes all but one statement from memory, so that its route needs no snapshot. */
	isMostlyRemembered?: true
	/** For a route that says more than a phone needs to keep. */
	fuller?: { schema: z.ZodType; read: (context: ReadContext, request: ViewRequest<Kind>) => object }
}

export type ViewSources<Kinds extends ViewKind = ViewKind> = { [Kind in Kinds]: ViewSource<Kind> }

/** What sync must be told of the school. */
export interface SyncWiring {
	/** In the order that sync sends them. */
	sources: ViewSources
	contextOf: (school: School, viewer: Viewer, now?: number) => ReadContext
	/** Every audience that the viewer belongs to. */
	scopesOf: (context: ReadContext) => Scope[]
	/** Throws a `Refusal` for a token that does not hold. */
	authenticate: (school: School, token: string) => Viewer
}
