import { QUARTERS } from "@school-diary/core"
import { index, integer, primaryKey, sqliteTable, text, unique } from "drizzle-orm/sqlite-core"
import { users } from "../users/tables"

export const quarters = sqliteTable(
	"quarters",
	{
		year: integer().notNull(),
		term: text({ enum: QUARTERS }).notNull(),
		start: text().notNull(),
		end: text().notNull(),
	},
	(table) => [primaryKey({ columns: [table.year, table.term] })],
)

/** A period's times hold until its next row. Its first may have an empty `from`. */
export const bells = sqliteTable(
	"bells",
	{
		shift: integer().notNull(),
		period: integer().notNull(),
		from: text().notNull(),
		start: text().notNull(),
		end: text().notNull(),
	},
	(table) => [primaryKey({ columns: [table.shift, table.period, table.from] })],
)

export const subjects = sqliteTable("subjects", {
	no: integer().primaryKey(),
	id: text().notNull().unique(),
	name: text().notNull().unique(),
})

/** Subjects that were merged into another. Their rows stay, nameless, since entries, lessons' ids and phones refer to them. */
export const mergedSubjects = sqliteTable("merged_subjects", {
	id: text().primaryKey(),
	intoId: text()
		.notNull()
		.references(() => subjects.id),
})

export const classGroups = sqliteTable(
	"class_groups",
	{
		id: text().primaryKey(),
		year: integer().notNull(),
		name: text().notNull(),
		shift: integer().notNull(),
		homeroomId: text().references(() => users.id),
	},
	(table) => [unique().on(table.year, table.name), index("class_groups_by_homeroom").on(table.homeroomId)],
)

/** The shifts that a class had before its present one, each with its last day. */
export const formerShifts = sqliteTable(
	"former_shifts",
	{
		classGroupId: text()
			.notNull()
			.references(() => classGroups.id),
		until: text().notNull(),
		shift: integer().notNull(),
	},
	(table) => [primaryKey({ columns: [table.classGroupId, table.until] })],
)

/** A row with no class is the whole school's. */
export const daysOff = sqliteTable("days_off", {
	date: text().notNull(),
	classGroupId: text().references(() => classGroups.id),
})

/** A student's stays in classes. They never overlap, and both ends are included. */
export const enrolments = sqliteTable(
	"enrolments",
	{
		studentId: text()
			.notNull()
			.references(() => users.id),
		classGroupId: text()
			.notNull()
			.references(() => classGroups.id),
		groups: text({ mode: "json" }).$type<string[]>().notNull(),
		from: text().notNull(),
		until: text(),
	},
	(table) => [
		primaryKey({ columns: [table.studentId, table.from] }),
		index("enrolments_by_class").on(table.classGroupId),
	],
)

/** The slots of one class with the same `from` are one weekly timetable, in force until the next one. */
export const timetableSlots = sqliteTable(
	"timetable_slots",
	{
		classGroupId: text()
			.notNull()
			.references(() => classGroups.id),
		from: text().notNull(),
		weekday: integer().notNull(),
		period: integer().notNull(),
		group: text(),
		subjectId: text()
			.notNull()
			.references(() => subjects.id),
		teacherId: text()
			.notNull()
			.references(() => users.id),
		room: text().notNull(),
	},
	(table) => [
		index("timetable_by_class").on(table.classGroupId, table.from),
		index("timetable_by_teacher").on(table.teacherId),
	],
)
