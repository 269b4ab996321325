// Many screens ask for these at once, so each list is made once for each change of the views. None may alter it.
import weakMemoize from "@emotion/weak-memoize"
import type { Diary, Lesson } from "@school-diary/core"
import type { Contents } from "../sync/persistedMap"
import { isOfKind, keptViewsIn, type ViewCache } from "../sync/viewCache"
import type { StoredView } from "../sync/viewCodec"

/** The lessons of the days that sync keeps, in order of time. */
export const keptLessonsIn = weakMemoize((views: Contents<StoredView>): Lesson[] =>
	keptViewsIn(views, "day").flatMap((day) => day.lessons),
)

const heldLessonsIn = weakMemoize((views: Contents<StoredView>): Lesson[] =>
	Object.keys(views)
		.filter(isOfKind("day"))
		.flatMap((key) => (views[key]?.data as Diary).lessons),
)

/** The lessons of every day that the phone holds. */
export function heldLessons({ views }: ViewCache): Lesson[] {
	return heldLessonsIn(views.store.getState())
}
