import type { NavigatorScreenParams } from "@react-navigation/native"
import type { AnnouncementText, Lesson, NamedCourse, RosterMember } from "@school-diary/core"

export type LessonRoute = { lessonId: string; date: string }
/** With a student, the log opens at their row. */
export type LogRoute = LessonRoute & { studentId?: string }
/** One subject with one class, or one group of it, in a quarter such as `2026-q3`. */
export type GradebookRoute = {
	classGroupId: string
	group: string | null
	subjectId: string
	quarter: string
}
export type StudentRoute = GradebookRoute & { studentId: string }
export type SubjectRoute = { subjectId: string; quarter: string }
/** With a lesson, a tap on a line fills its log. */
export type TopicsRoute = { course: NamedCourse & { subjectName: string }; lesson?: Lesson }
export type ClassRoute = { classGroupId: string }
/** With nobody given, the teacher chooses a student. */
export type NewThreadRoute = { to?: RosterMember }
export type AnnouncementEditorRoute = ClassRoute & { editing?: AnnouncementText & { id: string } }

/** A tab that shows a list and its detail: stacked on a phone, side by side on a wide screen. */
export type PaneRoutes<Params extends object = object> = { List: undefined; Detail: Params }

export interface ListPaneProps<Params> {
	/** The detail that stands beside the list. */
	opened?: Params
	onOpen: (params: Params) => void
}

export type TabRoutes = {
	Timetable: undefined
	Grades: undefined
	Diary: NavigatorScreenParams<PaneRoutes<LessonRoute>> | undefined
	Week: undefined
	Classes: undefined
	Today: undefined
	Messages: undefined
	More: undefined
}

export type AppRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined
	Lesson: LessonRoute
	Homework: undefined
	Tuition: { invoiceId?: string }
	Log: LogRoute
	Gradebook: GradebookRoute
	Student: StudentRoute
	Topics: TopicsRoute
	Journals: undefined
	AddLesson: { date: string }
	ClassFinals: ClassRoute
	MyClass: ClassRoute
	AnnouncementEditor: AnnouncementEditorRoute
	NewThread: NewThreadRoute | undefined
	WriteToHomeroom: undefined
	Thread: { threadId: string }
	Feed: undefined
	News: undefined
	Board: undefined
	Announcement: { announcementId: string }
	Unsent: undefined
	Settings: undefined
	Devices: undefined
	ErrorLog: undefined
	ChangePasscode: undefined
	AddAccount: undefined
	SignInAgain: undefined
}

/** Something that Back steps out of: an account's screens, or a dialog over them. */
export interface BackLayer {
	/** How many times Back can be pressed in it now. */
	depth: () => number
	goBack: () => void
}
