import { randomUUID } from "node:crypto"
import { DAY, SOCKET_EVENTS } from "@school-diary/core"
import { expect, test } from "vitest"
import { loadFiles, logLesson, openSocket, saveOf } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"

/** The lesson is the teacher's English with the student's half of 7-A. The stranger has no class at all. */
const USERNAMES = {
	student: "s0701",
	classmate: "s0703",
	outsider: "s0705",
	teacher: "t.eng1",
	colleague: "t.art",
	stranger: "t.new",
	homeroom: "t.math",
}
const STUDENTS = ["student", "classmate", "outsider"]
const OF_THE_CLASS = ["teacher", "colleague", "homeroom"]
const TEACHERS = [...OF_THE_CLASS, "stranger"]
const ACCOUNTS = [...STUDENTS, ...TEACHERS]
const SIGNED_OUT = { nobody: "expired", expired: "expired", revoked: "revoked" }
const ANYONE = [...Object.keys(SIGNED_OUT), ...ACCOUNTS]
const PRIVATE_WORDS = ["private comment", "private message", "Aliyev Jasur"]

async function furnishedSchool() {
	const world = await sampleSchool()
	const routes = new Set<string>()
	world.server.addHook(
		"onRoute",
		({ method, url }) => void (method !== "HEAD" && routes.add(`${method} ${url}`)),
	)
	await loadFiles(world, { "teachers.csv": "username,name\nt.new,New Teacher" })

	async function as(who: string) {
		if (who === "nobody") return { ...world.clientFor(), deviceId: randomUUID() }
		if (who === "expired") world.advance(-121 * DAY)
		const client = await world.as(USERNAMES[who] ?? USERNAMES.student)
		if (who === "expired") world.advance(121 * DAY)
		if (who === "revoked") await client.delete(`/devices/${client.deviceId}`)
		return client
	}

	const [teacher, homeroom, student] = [await as("teacher"), await as("homeroom"), await as("student")]
	const lesson = await logLesson(
		world,
		teacher,
		"2027-01-18",
		{ s0701: { grade: 2, comment: "private comment" }, s0703: {} },
		{ homework: "p. 4" },
	)
	const thread = await teacher.post("/threads", {
		clientId: randomUUID(),
		studentId: student.userId,
		subject: "Hello",
		body: "private message",
	})
	const notice = await homeroom.post("/announcements", {
		clientId: randomUUID(),
		classGroupId: lesson.classGroupId,
		title: "Trip",
		body: "Saturday",
	})
	const [invoice] = (await student.get("/invoices")).body.invoices
	return {
		world,
		routes,
		as,
		student,
		teacher,
		lesson,
		threadId: thread.body.id,
		noticeId: notice.body.id,
		invoiceId: invoice.id,
	}
}

/** Who may call each route, about the student's own things. Everyone else must be refused. */
function rulesFor({ world, student, lesson, threadId, noticeId, invoiceId }) {
	const { classGroupId, subjectId } = lesson
	const addedId = randomUUID()
	const text = () => ({ clientId: randomUUID(), title: "Title", subject: "Subject", body: "Text" })
	const credentials = {
		username: "s0706",
		password: world.passwordOf("s0706"),
		deviceName: "Phone",
		platform: "ios",
		installationId: "one",
	}
	return {
		"GET /health": [ANYONE],
		"GET /school": [ANYONE],
		"GET /openapi.json": [ANYONE],
		"POST /auth/login": [ANYONE, "", () => credentials],
		"POST /payments/providerA": [ANYONE],
		"GET /payments/providerA": [ANYONE],
		"PUT /payments/providerA": [ANYONE],
		"DELETE /payments/providerA": [ANYONE],
		"POST /payments/providerB/prepare": [ANYONE],
		"POST /payments/providerB/complete": [ANYONE],
		"GET /me": [ACCOUNTS],
		"GET /devices": [ACCOUNTS],
		"GET /calendar": [ACCOUNTS],
		"GET /timetable": [ACCOUNTS],
		"GET /diary": [ACCOUNTS],
		"GET /sync": [ACCOUNTS],
		"GET /threads": [ACCOUNTS],
		"GET /announcements": [ACCOUNTS],
		"GET /notifications": [ACCOUNTS],
		"POST /notifications/read": [ACCOUNTS, "", () => ({ seq: 1 })],
		"GET /absences": [STUDENTS],
		"GET /grades": [STUDENTS],
		"GET /finals": [STUDENTS],
		"GET /invoices": [STUDENTS],
		"GET /invoices/:id": [["student"], invoiceId],
		"POST /invoices/:id/pay": [["student"], invoiceId, () => ({ provider: "providerA" })],
		"POST /invoices/:id/return": [["student"], invoiceId, () => ({ paymentId: randomUUID() })],
		"GET /payments": [STUDENTS],
		"GET /classes": [TEACHERS],
		"GET /classes/:id/enrolments": [OF_THE_CLASS, classGroupId],
		"GET /classes/:id/displaced-plans": [OF_THE_CLASS, classGroupId],
		"GET /classes/:id/gradebook": [OF_THE_CLASS, classGroupId],
		"GET /classes/:id/topics": [OF_THE_CLASS, classGroupId],
		"PUT /classes/:id/topics": [
			["teacher"],
			classGroupId,
			() => ({ subjectId, group: lesson.group, baseVersion: 0, lines: [{ topic: "Verbs", homework: null }] }),
		],
		"GET /classes/:id/slots": [OF_THE_CLASS, classGroupId],
		"GET /classes/:id/finals": [OF_THE_CLASS, classGroupId],
		"GET /classes/:id/totals": [OF_THE_CLASS, classGroupId],
		"GET /classes/:id/timetable": [["homeroom"], classGroupId],
		"GET /classes/:id/day": [["homeroom"], classGroupId],
		"GET /classes/:id/attendance": [["homeroom"], classGroupId],
		"GET /lessons/:id/log": [["teacher"], lesson.id],
		"PUT /lessons/:id/log": [["teacher"], lesson.id, () => saveOf(world, {}, { baseVersion: 1 })],
		"POST /lessons": [
			["teacher"],
			"",
			(who) => ({
				clientId: who === "teacher" ? addedId : randomUUID(),
				classGroupId,
				subjectId,
				date: "2027-01-18",
				period: 5,
				room: "1",
			}),
		],
		"DELETE /lessons/:id": [["teacher"], addedId],
		"POST /threads": [OF_THE_CLASS, "", () => ({ ...text(), studentId: student.userId })],
		"GET /homeroom": [STUDENTS],
		"POST /homeroom/threads": [
			["student", "classmate"],
			"",
			() => ({ ...text(), teacherId: world.user("t.math").id }),
		],
		"GET /threads/:id/messages": [["student", "teacher"], threadId],
		"POST /threads/:id/messages": [["student", "teacher"], threadId, text],
		"POST /threads/:id/read": [["student", "teacher"], threadId, () => ({ seq: 1 })],
		"GET /announcements/:id": [["student", "classmate", "homeroom"], noticeId],
		"POST /announcements": [["homeroom"], "", () => ({ ...text(), classGroupId })],
		"PUT /announcements/:id": [["homeroom"], noticeId, text],
		"DELETE /announcements/:id": [["homeroom"], noticeId],
		// Not even another device of the same account.
		"PUT /devices/:id/push": [[], student.deviceId, () => ({ pushToken: "socket" })],
		"PUT /devices/:id/name": [["student"], student.deviceId, () => ({ name: "Tablet" })],
		"DELETE /devices/:id": [["student"], student.deviceId],
		"POST /auth/logout-all": [ACCOUNTS],
	}
}

test("every route admits exactly those whom its rule names, and shows a family nothing of another's", async () => {
	const school = await furnishedSchool()
	const rules = rulesFor(school)
	expect([...school.routes].sort()).toEqual([...Object.keys(rules), "GET /ws"].sort())

	for (const [route, [allowed, id, body]] of Object.entries(rules)) {
		const [method, url] = route.split(" ")
		for (const who of ANYONE) {
			const reply = await (await school.as(who))[method.toLowerCase()](url.replace(":id", id), body?.(who))
			const about = `${route} as ${who}`
			if (allowed.includes(who)) expect(reply.status, about).toBe(200)
			else if (who in SIGNED_OUT)
				expect([reply.status, reply.body.code], about).toEqual([401, SIGNED_OUT[who]])
			else expect([403, 404], about).toContain(reply.status)

			if (who === "student" || OF_THE_CLASS.includes(who) || url === "/openapi.json") continue
			for (const secret of [
				...PRIVATE_WORDS,
				school.student.userId,
				school.invoiceId,
				'"grade":2',
				'"rank"',
			]) {
				expect(JSON.stringify(reply.body), about).not.toContain(secret)
			}
		}
	}
})

test("each socket event reaches only those whom it concerns", async () => {
	const { world, as, teacher, student, threadId } = await furnishedSchool()
	const url = await world.listen()
	const sockets = {}
	for (const who of ANYONE) sockets[who] = await openSocket(url, (await as(who)).token)
	for (const who of Object.keys(SIGNED_OUT)) expect(await sockets[who].closed, who).toBe(4401)

	await logLesson(world, teacher, "2027-01-18", { s0701: 5 })
	await teacher.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), body: "More" })
	await student.post("/auth/logout-all")
	await Promise.all(ACCOUNTS.map((who) => (who === "student" ? sockets[who].closed : sockets[who].settled())))

	expect(
		Object.fromEntries(
			SOCKET_EVENTS.map((event) => [event, ANYONE.filter((who) => sockets[who].events.includes(event))]),
		),
	).toEqual({
		ready: ACCOUNTS,
		changed: ["classmate", ...OF_THE_CLASS],
		"grade.new": ["student"],
		"message.new": ["student", "teacher"],
		"device.revoked": ["revoked", "student"],
	})
})
