import { openSession } from "../../server/school/accounts/sessions"
import { readTeacherDay } from "../../server/school/lessons/diary"
import { saveLog } from "../../server/school/lessons/saveLog"
import { accountNamed } from "../../server/school/office/accounts"
import { saveOf } from "../../server/testing/actions"
import { starting } from "./phone"

/** Another device gives a 5 in the lesson that the phone has marked offline. */
async function gradeFromTablet({ school }) {
	const teacher = accountNamed(school.db, "t.math")
	const { id, logVersion } = readTeacherDay(school.db, teacher.id, "2027-01-19").find(
		(one) => one.className === "7-A",
	)
	await school.write(() => {
		const deviceId = openSession(school, { userId: teacher.id, name: "Tablet", platform: "ios" }).device.id
		const save = saveOf(
			{ school, user: (name) => accountNamed(school.db, name) },
			{ "s7a.1": 5 },
			{ baseVersion: logVersion },
		)
		saveLog(school, { ...teacher, deviceId }, id, save)
	})
}

export async function teacherInDepth(phone, look, world) {
	const { t } = phone
	await look("today")
	await phone.goOffline()
	await phone.tap(/7-A/)
	for (const key of [t("state.late"), `${t("grades.grade")} 3`, `${t("grades.grade")} 2`, t("state.absent")])
		await phone.key("Abdurahmonova Mohinurbonu", key).click()
	await look("log")
	await phone.tap(t("common.save"))
	await look("log-pending")
	await phone.tap(t("common.back"), starting(t("unsent.title")))
	await look("unsent")
	await gradeFromTablet(world)
	await phone.goOnline()
	await phone.tap(t("common.back"), starting(t("log.updatedElsewhere")))
	await look("log-conflict", t("common.gotIt"))
	await phone.tap(t("common.back"), /\d.*(journal|журнал|jurnal)/)
	await look("journals")
	await phone.tap(t("common.back"), t("addLesson.title"))
	await look("add-lesson", /^7 · /)
	await phone.back()
	await phone.tab(t("tab.Week"))
	await look("week")
	await phone.button(/7-A/).last().click()
	await look("log-offer", t("topics.next"))
	await phone.tap(t("topics.title"))
	await look("topics")
	await phone.tap(t("common.edit"))
	await look("topics-editor")
	await phone.tap(t("common.back"), t("common.back"))
	await phone.tab(t("tab.Classes"))
	await phone.tap(/^7-A ./)
	await look("gradebook")
	await phone.choice(t("term.short.q1")).click()
	await look("gradebook-past")
	await phone.tap(/^Abdurahmonova/)
	await look("student")
	await phone.tap(t("common.back"), t("common.back"))
}

export async function teacherRest(phone, look) {
	const { t } = phone
	await phone.tab(t("tab.Classes"))
	await look("classes")
	await phone.tap("7-A")
	await phone.choice(t("term.short.q1")).click()
	await look("class-finals")
	await phone.tap(t("common.back"), starting(t("myClass.title")))
	for (const section of ["attendance", "timetable", "ranking", "announcements"]) {
		await phone.choice(t(`myClass.${section}`)).click()
		await look(`my-class-${section}`)
	}
	await phone.tap(t("common.edit"))
	await phone.field(t("board.fieldBody")).fill("Juma")
	await look("announcement-editor")
	await phone.tap(t("common.back"), t("common.back"))
	await phone.tab(t("tab.Messages"))
	await look("teacher-threads")
	await phone.tap(t("messages.new"))
	await look("choose-student")
	await phone.tap(/Константинова/)
	await look("new-thread")
}
