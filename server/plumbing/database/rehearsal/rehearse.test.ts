import { join } from "node:path"
import Sqlite from "better-sqlite3"
import { drizzle } from "drizzle-orm/better-sqlite3"
import { sqliteTable } from "drizzle-orm/sqlite-core"
import fc from "fast-check"
import { expect, onTestFinished, test } from "vitest"
import { scratchFolder } from "../../../testing/eachTest"
import { rehearse } from "./rehearse"

const TABLES = ["serial", "keyed", "keyless"]
const COPIED = { inPlace: [], scratch: [] }
const IN_PLACE = { inPlace: [sqliteTable("serial", {}), sqliteTable("keyed", {})], scratch: [] }

function smallDatabase(file = ":memory:") {
	const client = new Sqlite(file, { timeout: 0 })
	client.exec(`
		pragma journal_mode = WAL;
		create table serial (no integer primary key, name integer not null, value integer);
		create unique index serial_name on serial (name);
		create table keyed (name text primary key, value integer);
		create table keyless (name integer, value integer);
		create table child (parent integer references serial (no));
		${TABLES.map((table) => `insert into ${table} (name, value) values (0, 0), (1, null), (2, 2), (3, 3); delete from ${table} where name = 0;`).join("")}`)
	return drizzle({ client })
}

function contentOf({ $client }) {
	return TABLES.map((table) => $client.prepare(`select name, value from ${table} order by 1, 2`).all())
}

const statement = fc
	.tuple(fc.constantFrom(...TABLES), fc.nat(4), fc.nat(4))
	.chain(([table, one, other]) =>
		fc.constantFrom(
			`insert into ${table} (name, value) select ${one}, ${other} where not exists (select 1 from ${table} where name = ${one})`,
			`update ${table} set name = ${other} where name = ${one} and not exists (select 1 from ${table} where name = ${other})`,
			`update ${table} set name = 9 where name = ${one}; update ${table} set name = ${one} where name = ${other}; update ${table} set name = ${other} where name = 9`,
			`update ${table} set value = nullif(${other}, 0) where name >= ${one}`,
			`delete from ${table} where name = ${one}`,
		),
	)

test("rehearsed statements see and store what they would if run directly, and nothing before", () => {
	fc.assert(
		fc.property(
			fc.array(statement, { maxLength: 20, size: "max" }),
			fc.constantFrom(COPIED, IN_PLACE),
			(script, staging) => {
				const [direct, db] = [smallDatabase(), smallDatabase()]
				const before = contentOf(db)
				direct.$client.exec(script.join(";"))
				const rehearsal = rehearse(db, staging, () =>
					contentOf({ $client: db.$client.exec(script.join(";")) }),
				)
				expect([rehearsal.result, contentOf(db), rehearsal.isOutdated()]).toEqual([
					contentOf(direct),
					before,
					false,
				])
				db.$client.transaction(rehearsal.apply)()
				rehearsal.discard()
				expect(contentOf(db)).toEqual(contentOf(direct))
				expect(db.$client.prepare("select name from sqlite_temp_schema").all()).toEqual([])
			},
		),
		{ seed: 13, numRuns: 200 },
	)
})

test.each([COPIED, IN_PLACE])(
	"another connection writes during a rehearsal, unseen, and outdates only its own rows (%#)",
	(staging) => {
		const file = join(scratchFolder(), "small.sqlite")
		const db = smallDatabase(file)
		const other = new Sqlite(file, { timeout: 0 })
		onTestFinished(() => [db.$client, other].forEach((client) => client.close()))
		const preparedBefore = db.$client.prepare("update keyed set value = 7 where name = 1")

		const rehearsal = rehearse(db, staging, () => {
			preparedBefore.run()
			other.exec("update keyed set value = 8 where name = 2")
			return db.$client.prepare("select value from keyed order by name").pluck().all()
		})
		expect([rehearsal.result, rehearsal.isOutdated()]).toEqual([[7, 2, 3], false])
		other.exec("update keyed set value = 8 where name = 1")
		expect(rehearsal.isOutdated()).toBe(true)
	},
)

test("after a job that throws, its statements reach the real tables again", () => {
	const db = smallDatabase()
	const clear = db.$client.prepare("delete from keyed")
	const job = () => {
		clear.run()
		throw new Error("Halfway")
	}
	expect(() => rehearse(db, COPIED, job)).toThrow("Halfway")
	expect([clear.run().changes, db.$client.prepare("select * from main.keyed").all()]).toEqual([3, []])
})

test("changes that break a foreign key are not stored", () => {
	const db = smallDatabase()
	const before = contentOf(db)
	const { apply } = rehearse(db, COPIED, () =>
		db.$client.exec("delete from keyed; insert into child values (99)"),
	)
	expect(db.$client.transaction(apply)).toThrow("FOREIGN KEY")
	expect(contentOf(db)).toEqual(before)
})

test("a few new rows keep their order, and a great many are stored whole, by their key", () => {
	for (const [count, isSorted] of [
		[20, false],
		[20_000, true],
	]) {
		const db = smallDatabase()
		const names = Array.from({ length: count }, (_, index) => `n${index}`)
		const adding = db.$client.prepare("insert into keyed (name) select value from json_each(?)")
		db.$client.transaction(rehearse(db, COPIED, () => adding.run(JSON.stringify(names))).apply)()
		const stored = db.$client
			.prepare("select name from keyed where name glob 'n*' order by rowid")
			.pluck()
			.all()
		expect(stored).toEqual(isSorted ? names.toSorted() : names)
	}
})
