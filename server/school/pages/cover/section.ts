import { addDays } from "@school-diary/core"
import { lessonsOfLeavers } from "../../office/cover/lessons"
import { withQuery, type Attention, type Section, type Visit } from "../kit"
import { absencePage } from "./absence"
import { arrangedRoutes } from "./arranged"
import { dayOffRoutes } from "./daysOff"
import { LESSON_STYLE } from "./lessons"
import { ARRANGED, COVER, DAYS_OFF } from "./paths"
import { coverForm } from "./saveCover"
import { say } from "./texts"

function lessonsWithNoTeacher({ school, today }: Visit): Attention[] {
	const until = addDays(today, 6)
	return lessonsOfLeavers(school.db, { from: today, until }).map(({ id, name, count, date }) => ({
		text: say.leaverHasLessons({ name, count }),
		url: withQuery(COVER, { teacher: id, from: date, until }),
		tone: "caution",
	}))
}

export const coverSection: Section = {
	title: say.title(),
	path: COVER,
	tabs: [
		{ title: say.absence(), path: COVER },
		{ title: say.arranged(), path: ARRANGED },
		{ title: say.daysOff(), path: DAYS_OFF },
	],
	routes: [absencePage, coverForm, ...arrangedRoutes, ...dayOffRoutes],
	attention: lessonsWithNoTeacher,
	style: LESSON_STYLE,
}
