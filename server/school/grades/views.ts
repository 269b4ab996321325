import {
	absencesIn,
	datesSoFar,
	keptQuarters,
	quarterId,
	quarterOn,
	schoolYearOn,
	type QuarterSpan,
} from "@school-diary/core"
import { fromJson } from "../../plumbing/http/json"
import { found } from "../../plumbing/http/refusal"
import type { ReadContext, ViewSources } from "../../plumbing/sync/source"
import { taughtClassIds } from "../classes/teaching"
import { readStudentDay } from "../lessons/studentDay"
import { readClassFinals } from "./classResults"
import { readFinals, yearsBefore } from "./finals"
import { readGradebook } from "./gradebook"
import { readGrades } from "./quarterGrades"

/** The current quarter by default, which a school that has not begun does not have. */
function quarterAsked({ quarters, today }: ReadContext, id: string | undefined): QuarterSpan | undefined {
	return id
		? found(
				quarters.find((quarter) => quarterId(quarter) === id),
				"quarter",
			)
		: quarterOn(quarters, today)
}

export const gradeSources: ViewSources<"absences" | "grades" | "finals" | "classFinals" | "gradebook"> = {
	absences: {
		summary: "A quarter's absences and lateness",
		access: "student",
		// A phone works the kept quarters out from their days.
		kept: () => [],
		read(context, { quarter }) {
			const span = quarterAsked(context, quarter)
			const dates = span ? datesSoFar(span, context.today) : []
			return absencesIn(dates.map((date) => fromJson(readStudentDay(context.db, context.viewer, date))))
		},
	},
	grades: {
		summary: "A quarter's grades and averages by subject",
		access: "student",
		kept: ({ quarters, today }) => keptQuarters(quarters, today).map(quarterId),
		isMostlyRemembered: true,
		read: (context, { quarter }) => readGrades(context.db, context.viewer, quarterAsked(context, quarter)),
	},
	finals: {
		summary: "A year's final grades and the student's own ranks",
		access: "student",
		// This year's, which has no id, and the last before it. Older ones are fetched when they are opened.
		kept: (context) => [
			"",
			...yearsBefore(context, schoolYearOn(context.quarters, context.today) ?? 0)
				.slice(-1)
				.map(String),
		],
		read: (context, { year }) =>
			readFinals(context, year ? Number(year) : schoolYearOn(context.quarters, context.today)),
		daily: (id) => id === "",
	},
	classFinals: {
		summary: "A class's finals and ranking, by term",
		access: "teacher",
		classes: taughtClassIds,
		read: (context, { id }) => readClassFinals(context, id),
		daily: true,
	},
	gradebook: {
		summary: "A quarter's marks in the teacher's subjects, less the logs that sync keeps",
		access: "teacher",
		classes: taughtClassIds,
		kept: ({ quarters, today }) =>
			keptQuarters(quarters, today)
				.filter(({ year }) => year === schoolYearOn(quarters, today))
				.map(quarterId),
		read: (context, { id, quarter }) =>
			readGradebook(context, id, found(quarterAsked(context, quarter), "quarter")),
		daily: true,
	},
}
