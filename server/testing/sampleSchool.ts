import { writeFileSync } from "node:fs"
import { fileURLToPath } from "node:url"
import Sqlite from "better-sqlite3"
import { eq } from "drizzle-orm"
import { closeSchool, openSchool, type SchoolOptions } from "../plumbing/context"
import { markAsBackup } from "../plumbing/database/epoch"
import { openSession } from "../school/accounts/sessions"
import { users } from "../school/users/tables"
import { buildServer, type ServerOptions } from "../wiring/api/server"
import { loadPaths } from "./loading"

export const SAMPLE_SHEETS = fileURLToPath(new URL("./fixtures/sample-school/clean", import.meta.url))
/** Monday 18 January 2027, 08:40 at the school: t.math is teaching 7-A. */
export const SCHOOL_MORNING = "2027-01-18T03:40:00Z"

const checkout = { checkoutUrl: "http://127.0.0.1/checkout", merchantId: "7" }
export const TEST_PROVIDERS = {
	providerA: {
		...checkout,
		label: "Provider A",
		login: "cashbox",
		key: "key-of-a",
		accountField: "order_id",
	},
	providerB: { ...checkout, label: "Provider B", serviceId: "77", key: "key-of-b" },
}

/** The real server on the sample school, loaded by the real importer, with a clock that the test moves. */
export async function startSampleSchool({
	now = SCHOOL_MORNING,
	file = ":memory:",
	ticking = false,
	payments = TEST_PROVIDERS,
	sheets = SAMPLE_SHEETS,
	...options
}: ServerOptions &
	Pick<SchoolOptions, "payments"> & {
		now?: string
		/** Null for a `file` that already holds a school. */
		sheets?: string | null
		file?: string
		ticking?: boolean
	} = {}) {
	let setTo = Date.parse(now)
	let setAt = performance.now()
	const clock = () => setTo + (ticking ? Math.round(performance.now() - setAt) : 0)
	const setTime = (time: string | number) => {
		setTo = new Date(time).getTime()
		setAt = performance.now()
	}

	let school = openSchool(file, { clock, payments })
	const passwords = sheets ? (await loadPaths(school, [sheets])).passwords : []
	let server = buildServer(school, options)
	let restoring: Promise<void> | undefined
	const user = (username: string) => school.db.select().from(users).where(eq(users.username, username)).get()!

	/** Calls the API with a token, or with none. */
	function clientFor(token?: string) {
		const call =
			(method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE") => async (url: string, payload?: object) => {
				if (restoring) await restoring
				const reply = await server.inject({
					method,
					url,
					payload,
					headers: token ? { authorization: `Bearer ${token}` } : {},
				})
				return { status: reply.statusCode, body: reply.body ? reply.json() : undefined }
			}
		return {
			get: call("GET"),
			post: call("POST"),
			put: call("PUT"),
			patch: call("PATCH"),
			delete: call("DELETE"),
		}
	}

	const listen = (port = 0) => server.listen({ host: "127.0.0.1", port })

	async function close() {
		await server.close()
		await closeSchool(school)
	}

	/** Stops the server, puts the backup in its database's place, and starts it at the same address. */
	async function restartOn(backup: Buffer) {
		const [address] = server.server.listening ? server.addresses() : []
		server.server.closeAllConnections()
		await close()
		if (file !== ":memory:") writeFileSync(file, backup)
		school = openSchool(file === ":memory:" ? backup : file, { clock, payments })
		server = buildServer(school, options)
		await (address ? listen(address.port) : server.ready())
	}

	return {
		get school() {
			return school
		},
		get server() {
			return server
		},
		user,
		clientFor,
		setTime,
		listen,
		advance: (ms: number) => setTime(clock() + ms),
		passwordOf: (username: string) => passwords.find((issued) => issued.username === username)!.password,
		/** A new device of this user, without the cost of a password check. */
		async as(username: string) {
			const { id } = user(username)
			const session = await school.write(() =>
				openSession(school, { userId: id, name: "Test phone", platform: "android" }),
			)
			return { token: session.token, deviceId: session.device.id, userId: id, ...clientFor(session.token) }
		},
		/** A marked copy of the school as it is now, which can be restored any number of times. */
		backUp() {
			// These two bytes of the header ask for a write-ahead log, which a database in memory cannot have.
			const copy = new Sqlite(school.db.$client.serialize().fill(1, 18, 20))
			markAsBackup(copy)
			const backup = copy.serialize()
			copy.close()
			return backup
		},
		/** Replaces `school` and `server`. Clients made earlier call the new ones. */
		restore: (backup: Buffer) => (restoring = restartOn(backup).finally(() => (restoring = undefined))),
		close,
	}
}

export type SampleSchool = Awaited<ReturnType<typeof startSampleSchool>>
