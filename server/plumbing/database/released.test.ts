import Sqlite from "better-sqlite3"
import { describe, expect, test } from "vitest"
import { logLesson, syncAll } from "../../testing/actions"
import { RELEASED, releasedFolder, releasedSchool } from "../../testing/releasedSchool"
import { databaseIn } from "../folder/dataFolder"

/** The release left these in states that a migration may mend. Their grades stay all the same. */
const MENDABLE = ["substituted", "inTwoSubjects", "plannedThenCancelled", "plannedThenSubstituted"].map(
	(name) => RELEASED.lessons[name].id,
)

const including = (items) => expect.arrayContaining(items.map((item) => expect.objectContaining(item)))

/** The part of an answer that every later release must still give. */
function lasting(answer) {
	return JSON.parse(JSON.stringify(answer), (key, value) => {
		if (key === "lessonId" && MENDABLE.includes(value)) return undefined
		// The release left a student out of the roster when a move was backdated over their grade.
		return key === "roster" ? including(value) : value
	})
}

describe("a database that release 0.1.0 wrote", () => {
	test("loses no row of any table, but for the feed's items about two displaced plans", async () => {
		const before = new Sqlite(databaseIn(releasedFolder()))
		const after = (await releasedSchool()).school.db.$client
		for (const table of before.prepare("select name from sqlite_schema where type = 'table'").pluck().all()) {
			const rowsIn = (client) => client.prepare(`select count(*) from "${table}"`).pluck().get()
			expect.soft(rowsIn(before), table).toBeGreaterThan(0)
			const outdated = table === "notifications" ? 2 : 0
			expect.soft(rowsIn(after), table).toBeGreaterThanOrEqual(rowsIn(before) - outdated)
		}
		before.close()
		expect(after.pragma("integrity_check", { simple: true })).toBe("ok")
		expect(after.pragma("foreign_key_check")).toEqual([])
	})

	test("gives each token that it issued the same answers", async () => {
		const world = await releasedSchool()
		for (const [username, answers] of Object.entries(RELEASED.answers)) {
			const client = world.clientFor(RELEASED.accounts[username].token)
			for (const [path, answer] of Object.entries(answers)) {
				if (MENDABLE.some((id) => path.includes(id))) continue
				expect.soft((await client.get(path)).body, `${username} ${path}`).toMatchObject(lasting(answer))
			}
			expect((await syncAll(client)).epoch).toBe(RELEASED.epoch)
		}
	})

	test("has a feed that agrees with its lessons and invoices", async () => {
		const world = await releasedSchool()
		const newsOf = async (username, type) => {
			const { body } = await world
				.clientFor(RELEASED.accounts[username].token)
				.get(`/notifications?type=${type}`)
			return body.notifications.map(({ news }) => news)
		}
		expect((await newsOf("s0701", "homework")).map(({ homework }) => homework)).toEqual([
			"80-mashq",
			"60-mashq",
			"51-mashq",
			"40-bet",
			"12-mashq",
		])
		expect(await newsOf("s0701", "invoice")).toMatchObject([{ closed: "paid" }])
	})

	test("keeps only the last item about a lesson in each feed, and every one about a message", async () => {
		const file = databaseIn(releasedFolder())
		new Sqlite(file)
			.exec(
				`
			insert into notifications (id, scope, "group", type, target_id, news, created_at)
			select 'again', scope, "group", type, target_id, news, created_at from notifications`,
			)
			.close()
		const itemsOf = ({ school }, types) =>
			school.db.$client
				.prepare(`select id, scope, target_id, news from notifications where type in (${types}) order by no`)
				.all()
		const [single, doubled] = [await releasedSchool(), await releasedSchool({ file })]

		const aboutLessons = itemsOf(single, "'homework', 'substitution'")
		expect(aboutLessons).toHaveLength(21)
		expect(itemsOf(doubled, "'homework', 'substitution'")).toEqual(
			aboutLessons.map((item) => ({ ...item, id: "again" })),
		)
		expect(itemsOf(doubled, "'message'")).toHaveLength(8)
	})

	test("takes every password, and keeps a signed-out device out", async () => {
		const world = await releasedSchool()
		for (const username of Object.keys(RELEASED.accounts)) {
			const signIn = { username, password: world.passwordOf(username), deviceName: "New", platform: "ios" }
			expect((await world.clientFor().post("/auth/login", signIn)).status, username).toBe(200)
		}
		expect((await world.clientFor(RELEASED.revokedToken).get("/me")).body.code).toBe("revoked")
	})

	test("takes a new grade in a log that it holds", async () => {
		const world = await releasedSchool()
		const { id, date } = RELEASED.lessons.twoDevices
		await logLesson(world, world.clientFor(RELEASED.secondDeviceToken), date, { s0702: 5 })
		const { subjects } = (await world.clientFor(RELEASED.accounts.s0702.token).get("/grades")).body
		expect(subjects.flatMap(({ grades }) => grades)).toEqual(including([{ lessonId: id, grade: 5 }]))
	})
})
