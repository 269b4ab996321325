import { randomUUID } from "node:crypto"
import { DAY } from "@school-diary/core"
import { expect, test } from "vitest"
import { touch } from "../../plumbing/sync/changes"
import { authenticate } from "../../school/accounts/sessions"
import { sendOfficeAnnouncement, sendOfficeMessage } from "../../school/office/mail"
import { lessonsOn, loadFiles, logLesson, openSocket, syncAll } from "../../testing/actions"
import { sampleSchool } from "../../testing/eachTest"
import { freshViews, Phone, textsOf } from "../../testing/phone"
import { SCHOOL_MORNING } from "../../testing/sampleSchool"

test("a sync that finds nothing new is a few hundred bytes", async () => {
	const student = await (await sampleSchool()).as("s0701")
	const { body } = await student.get(`/sync?since=${(await syncAll(student)).cursor}`)
	expect(body).toMatchObject({ views: {}, gone: [], keep: null, more: false })
	expect(JSON.stringify(body).length).toBeLessThan(400)
})

test("a damaged cursor starts afresh", async () => {
	const student = await (await sampleSchool()).as("s0701")
	expect(await syncAll(student, "nonsense")).toEqual(await syncAll(student))
})

test("a change made between two pages arrives with the next sync", async () => {
	const world = await sampleSchool({ now: "2027-08-25T05:00:00Z" })
	const teacher = await world.as("t.math")
	const first = (await teacher.get("/sync")).body
	expect(first.more).toBe(true)
	await sendOfficeMessage(world.school, ["t.math"], { subject: "Keys", body: "Collect them" })
	const rest = await syncAll(teacher, first.cursor)
	expect(Object.keys(rest.views).filter((key) => key in first.views)).toEqual([])
	expect((await syncAll(teacher, rest.cursor)).views["threads:"].threads).toHaveLength(1)
})

test("grades are sent again only to the students whose own have changed since their cursor", async () => {
	const world = await sampleSchool()
	const teacher = await world.as("t.math")
	const students = [await world.as("s0701"), await world.as("s0702"), await world.as("s0703")]
	const cursors = []
	for (const marks of [{ s0701: 5 }, { s0702: 4 }]) {
		cursors.push((await syncAll(teacher)).cursor)
		await logLesson(world, teacher, "2027-01-18", marks)
	}
	const whoGetsGrades = (cursor) =>
		Promise.all(students.map(async (one) => "grades:2026-q3" in (await syncAll(one, cursor)).views))
	expect(await whoGetsGrades(cursors[0])).toEqual([true, true, false])
	expect(await whoGetsGrades(cursors[1])).toEqual([false, true, false])
})

test("a socket is not told of what its own device has already synced, but the account's other one is", async () => {
	const world = await sampleSchool()
	const url = await world.listen()
	const [phone, tablet] = [await world.as("s0701"), await world.as("s0701")]
	const sockets = [await openSocket(url, phone.token), await openSocket(url, tablet.token)]
	const { cursor } = await syncAll(phone)
	const syncing = phone.get(`/sync?since=${cursor}`)
	touch(world.school.db, `user:${phone.userId}`, "invoices")
	expect(Object.keys((await syncing).body.views)).toEqual(["invoices:"])
	await expect.poll(() => sockets[1].events, { timeout: 30_000 }).toEqual(["ready", "changed"])
	await sockets[0].settled()
	expect(sockets[0].events).toEqual(["ready"])
})

test("a post deleted in a class that a student left two quarters ago leaves their phone", async () => {
	const world = await sampleSchool({ now: "2026-10-12T05:00:00Z" })
	const [student, teacher] = [await world.as("s0701"), await world.as("t.math")]
	const [{ classGroupId }] = await lessonsOn(teacher)
	const post = (
		await teacher.post("/announcements", { clientId: randomUUID(), classGroupId, title: "A", body: "B" })
	).body
	await loadFiles(world, { "students.csv": "username,name,class\ns0701,Aliyev Jasur,7-B" })
	world.setTime(SCHOOL_MORNING)
	const { cursor } = await syncAll(student)
	await teacher.delete(`/announcements/${post.id}`)
	expect((await syncAll(student, cursor)).gone).toEqual([`announcement:${post.id}`])
})

test("after every kind of change, each account's phone holds just what a fresh sync would give it", async () => {
	const world = await sampleSchool()
	const phones = new Map<string, Phone>()
	for (const username of ["s0701", "s0702", "s0704", "s0705", "t.math", "t.eng1", "t.lang", "t.art"])
		phones.set(username, new Phone(await world.as(username)))
	const [student, teacher, subjectTeacher] = ["s0701", "t.math", "t.eng1"].map(
		(name) => phones.get(name).client,
	)
	const [{ classGroupId, subjectId }] = await lessonsOn(teacher)
	const [threadId, noticeId] = [randomUUID(), randomUUID()]
	const sheet = (name, text) => () => loadFiles(world, { [`${name}.csv`]: text }, { confirm: true })

	const changes = {
		"the first sync": () => undefined,
		"a log": () =>
			logLesson(world, teacher, "2027-01-18", { s0701: 5, s0702: 4 }, { topic: "One", homework: "p. 1" }),
		"a new topic": () => logLesson(world, teacher, "2027-01-18", {}, { topic: "Two" }),
		"a comment": () => logLesson(world, teacher, "2027-01-18", { s0701: { grade: 5, comment: "Good" } }),
		"a cleared grade": () => logLesson(world, teacher, "2027-01-18", { s0702: { attendance: "absent" } }),
		"an added lesson": () =>
			teacher.post("/lessons", {
				clientId: randomUUID(),
				classGroupId,
				subjectId,
				date: "2027-01-18",
				period: 4,
				room: "1",
			}),
		"a thread": () =>
			teacher.post("/threads", {
				clientId: threadId,
				studentId: student.userId,
				subject: "Hi",
				body: "Hello",
			}),
		"a subject teacher's thread": () =>
			subjectTeacher.post("/threads", {
				clientId: randomUUID(),
				studentId: student.userId,
				subject: "Hi",
				body: "Hello",
			}),
		"reading it": () => student.post(`/threads/${threadId}/read`, { seq: 99 }),
		"reading the feed": () => student.post("/notifications/read", { seq: 99 }),
		"an announcement": () =>
			teacher.post("/announcements", { clientId: noticeId, classGroupId, title: "A", body: "B" }),
		"its edit": () =>
			teacher.put(`/announcements/${noticeId}`, { clientId: randomUUID(), title: "C", body: "D" }),
		"its deletion": () => teacher.delete(`/announcements/${noticeId}`),
		"the office's": () => sendOfficeAnnouncement(world.school, undefined, { title: "E", body: "F" }),
		"a payment": async () =>
			student.post(`/invoices/${(await student.get("/invoices")).body.invoices[0].id}/pay`, {
				provider: "providerA",
			}),
		"a withdrawn invoice": sheet(
			"invoices",
			"number,username,title,amount,due,withdrawn\n1,s0701,X,1,2027-01-10,yes",
		),
		"a final": sheet("finals", "term,username,subject,grade\n2,s0701,English,4"),
		"a substitute from outside": sheet("substitutions", "date,class,period,teacher\n2027-01-19,7-B,1,t.eng1"),
		"taking that back": sheet("substitutions", "date,class,period,teacher\n2027-01-19,7-B,1,"),
		"a substitute for a logged lesson": sheet(
			"substitutions",
			"date,class,period,teacher\n2027-01-18,7-A,1,t.art",
		),
		"a day off": sheet("days-off", "date\n2027-01-20"),
		"a joiner": sheet("students", "username,name,class,from\ns0707,New Pupil,7-A,2027-01-18"),
		"a renamed student": sheet("students", "username,name,class\ns0701,Aliyev Jasurbek,7-A"),
		"a renamed teacher": sheet("teachers", "username,name\nt.math,Karimova Dilnoza"),
		"a move": sheet("students", "username,name,class\ns0701,Aliyev Jasurbek,7-B"),
		"the next day": () => world.advance(DAY),
		"a new homeroom teacher": sheet("classes", "class,shift,homeroom\n7-A,1,t.art"),
		"new bells": sheet("bells", "shift,period,start,end\n1,1,08:20,09:05"),
		"a new timetable": sheet("timetable", "class,weekday,period,subject,teacher\n7-B,Tue,3,Music,t.art"),
		"the next month": () => world.advance(30 * DAY),
		"the next quarter": () => world.setTime("2027-03-29T05:00:00Z"),
	}
	for (const [name, change] of Object.entries(changes)) {
		const reply = await change()
		// The office's functions throw, and the API answers.
		expect(reply?.status ?? 200, `the answer to ${name}`).toBeLessThan(300)
		const haveChanged = []
		for (const [username, phone] of phones) {
			haveChanged.push(await phone.sync())
			const fresh = freshViews(world.school, authenticate(world.school, phone.client.token))
			phone.expectToHold(textsOf(fresh), `${username} after ${name}`)
		}
		expect(haveChanged, `whether each phone saw ${name}`).toContain(true)
	}
	expect((await syncAll(subjectTeacher)).views["threads:"].threads).toMatchObject([
		{ withName: "Aliyev Jasurbek" },
	])
	expect(Object.keys((await syncAll(student)).views).filter((key) => key.startsWith("grades:"))).toEqual([
		"grades:2026-q3",
		"grades:2026-q4",
	])
})

test("a change that nothing touched reaches the phone within a week", async () => {
	const world = await sampleSchool()
	const student = await world.as("s0701")
	let { cursor, views } = await syncAll(student)
	world.school.db.$client.exec("update lessons set room = 'Hall'")
	for (let day = 0; day < 7; day++) {
		world.advance(DAY)
		const page = await syncAll(student, cursor)
		expect(Object.keys(page.views).length).toBeLessThan(page.keep.length / 3)
		cursor = page.cursor
		views = { ...views, ...page.views }
	}
	expect(views).toMatchObject((await syncAll(student)).views)
})

test("a write that arrives behind a crowd of syncs is stored first, and they bring it", async () => {
	const world = await sampleSchool()
	const [student, teacher] = [await world.as("s0701"), await world.as("t.math")]
	const [{ classGroupId }] = await lessonsOn(teacher)
	const { cursor } = await syncAll(student)
	const crowd = Array.from({ length: 100 }, () => syncAll(student, cursor))
	await teacher.post("/announcements", { clientId: randomUUID(), classGroupId, title: "A", body: "B" })
	const told = (await Promise.all(crowd)).filter(({ views }) => "announcements:" in views)
	expect(told.length).toBeGreaterThan(75)
})
