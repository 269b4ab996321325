import { ATTENDANCE, type Conflict, type SavedLog, type TopicLine } from "@school-diary/core"
import { sql } from "drizzle-orm"
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"
import { devices } from "../accounts/tables"
import { classGroups, subjects } from "../classes/tables"
import { users } from "../users/tables"

/** Dated lessons. They are cancelled, never deleted, since a phone may hold a log for one. */
export const lessons = sqliteTable(
	"lessons",
	{
		/** A compact key for the tables that hold millions of rows. It never leaves the server. */
		no: integer().primaryKey(),
		id: text().notNull().unique(),
		classGroupId: text()
			.notNull()
			.references(() => classGroups.id),
		group: text(),
		date: text().notNull(),
		period: integer().notNull(),
		/** The period's bells on that date. */
		start: text().notNull(),
		end: text().notNull(),
		subjectId: text()
			.notNull()
			.references(() => subjects.id),
		teacherId: text()
			.notNull()
			.references(() => users.id),
		room: text().notNull(),
		/** What the timetable had here. All three are set on a substitution, and none otherwise. */
		plannedSubjectId: text().references(() => subjects.id),
		plannedTeacherId: text().references(() => users.id),
		plannedRoom: text(),
		cancelledAt: integer(),
		/** Cancelled because the timetable or calendar no longer has it. Diaries leave it out. */
		retired: integer({ mode: "boolean" }).notNull().default(false),
		/** Of a retired lesson: a substitution had cancelled it first, so it comes back cancelled. */
		staysCancelled: integer({ mode: "boolean" }).notNull().default(false),
		addedInFreePeriod: integer({ mode: "boolean" }).notNull().default(false),
		/** How many saves have changed the log. */
		version: integer().notNull().default(0),
		logStatus: text({ enum: ["incomplete", "complete"] })
			.notNull()
			.default("incomplete"),
		topic: text(),
		topicEditedAt: integer(),
		homework: text(),
		homeworkEditedAt: integer(),
		/** The saves that wrote the two texts, and so their devices. */
		topicSaveNo: integer(),
		homeworkSaveNo: integer(),
		conflicts: text({ mode: "json" }).$type<Conflict[]>(),
	},
	(table) => [
		index("lessons_by_class").on(table.classGroupId, table.date),
		index("lessons_by_teacher").on(table.teacherId, table.date),
	],
)

/** Who had a lesson, and as which subject, until the office gave it to someone else. */
export const handovers = sqliteTable(
	"handovers",
	{
		lessonNo: integer()
			.notNull()
			.references(() => lessons.no),
		teacherId: text()
			.notNull()
			.references(() => users.id),
		subjectId: text()
			.notNull()
			.references(() => subjects.id),
		endedAt: integer().notNull(),
	},
	(table) => [index("handovers_by_lesson").on(table.lessonNo)],
)

/** What was planned for a lesson in a subject that it no longer has. It returns with the subject. */
export const setAsidePlans = sqliteTable(
	"set_aside_plans",
	{
		lessonNo: integer()
			.notNull()
			.references(() => lessons.no),
		subjectId: text()
			.notNull()
			.references(() => subjects.id),
		topic: text(),
		topicEditedAt: integer(),
		homework: text(),
		homeworkEditedAt: integer(),
	},
	(table) => [primaryKey({ columns: [table.lessonNo, table.subjectId] })],
)

/** Each course's plan. An emptied list keeps its row, so that its version never goes back. */
export const topicLists = sqliteTable(
	"topic_lists",
	{
		classGroupId: text()
			.notNull()
			.references(() => classGroups.id),
		subjectId: text()
			.notNull()
			.references(() => subjects.id),
		/** Empty for the whole class. */
		group: text().notNull(),
		version: integer().notNull(),
		since: text().notNull(),
		lines: text({ mode: "json" }).$type<TopicLine[]>().notNull(),
	},
	(table) => [primaryKey({ columns: [table.classGroupId, table.subjectId, table.group] })],
)

export const entries = sqliteTable(
	"entries",
	{
		lessonNo: integer()
			.notNull()
			.references(() => lessons.no),
		studentNo: integer()
			.notNull()
			.references(() => users.no),
		/** These three are the lesson's, and none changes once it is taught: not even in a merge of subjects, which would take too long. */
		date: text().notNull(),
		week: integer().notNull(),
		subjectNo: integer()
			.notNull()
			.references(() => subjects.no),
		attendance: text({ enum: ATTENDANCE }).notNull(),
		grade: integer(),
		comment: text(),
		isAbsenceOverruled: integer({ mode: "boolean" }).notNull().default(false),
		/** Each field's stamp, and the save that wrote it. */
		attendanceEditedAt: integer("edited_at"),
		gradeEditedAt: integer(),
		commentEditedAt: integer(),
		attendanceSaveNo: integer(),
		gradeSaveNo: integer(),
		commentSaveNo: integer(),
		/** Only this entry keeps the student in the lesson: their enrolment no longer does. */
		isOffRoster: integer({ mode: "boolean" }).notNull().default(false),
	},
	(table) => [
		primaryKey({ columns: [table.lessonNo, table.studentNo] }),
		// By week first, so that one lesson's grades share a few pages where they would each have their own.
		index("grades_by_student")
			.on(
				table.week,
				table.studentNo,
				table.date,
				table.lessonNo,
				table.subjectNo,
				table.grade,
				table.comment,
			)
			.where(sql`grade is not null`),
		index("entries_off_roster")
			.on(table.studentNo, table.date)
			.where(sql`is_off_roster`),
	],
)

export const IS_LATE_SAVE = sql`(is_after_lock or is_from_former_teacher)`

/** Every save that was applied, so that a repeat of it is known. */
export const saves = sqliteTable(
	"saves",
	{
		no: integer().primaryKey(),
		lessonNo: integer()
			.notNull()
			.references(() => lessons.no),
		clientId: text().notNull(),
		deviceId: text()
			.notNull()
			.references(() => devices.id),
		/** As it was then, so that renaming a device does not rewrite the history. */
		deviceName: text().notNull().default(""),
		arrivedAt: integer().notNull(),
		/** The version that this save made, or 0 if it changed nothing. */
		version: integer().notNull(),
		/** The lesson had gone to another teacher by then. */
		isFromFormerTeacher: integer({ mode: "boolean" }).notNull().default(false),
		/** The lesson's quarter had ended by then. */
		isAfterLock: integer({ mode: "boolean" }).notNull().default(false),
		/** A phone gave this back after a restore, so any device may have made its edits. */
		isResent: integer({ mode: "boolean" }).notNull().default(false),
		/** What was not taken, which a repeat is told again. */
		leftOut: text({ mode: "json" }).$type<Pick<SavedLog, "leftOut" | "leftOutTexts">>(),
	},
	(table) => [
		index("saves_by_lesson").on(table.lessonNo),
		index("late_saves").on(table.arrivedAt).where(IS_LATE_SAVE),
	],
)

/** Every change of a grade or attendance. Its save says who made it, on which device, and when it arrived. */
export const entryHistory = sqliteTable(
	"entry_history",
	{
		saveNo: integer()
			.notNull()
			.references(() => saves.no),
		studentNo: integer()
			.notNull()
			.references(() => users.no),
		attendance: text({ enum: ATTENDANCE }).notNull(),
		grade: integer(),
		editedAt: integer(),
	},
	(table) => [primaryKey({ columns: [table.saveNo, table.studentNo] })],
)
