import { randomUUID } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { DAY, HOUR } from "@school-diary/core"
import { inArray, sql } from "drizzle-orm"
import type { School } from "../../../plumbing/context"
import { hasLeft } from "../../accounts/sessions"
import { users } from "../../users/tables"
import type { UserRow } from "../../users/users"
import { accountNamed, credentialsOf } from "../accounts"
import type { Credentials } from "../newAccounts"

/** Counted from when a batch is first opened, since passwords that nobody has seen cannot be had again. */
export const SLIPS_KEPT_DAYS = 7
const FILE_NAME = /^[\da-f-]{36}\.json$/

/** Passwords issued together from the office's pages. They lie in a file, so that no backup holds them. */
export interface SlipBatch {
	id: string
	madeAt: number
	openedAt?: number
	/** A password still signs in while its account has the same hash. */
	issued: { userNo: number; password: string; hash: string }[]
}

function folderIn(dataFolder: string): string {
	return join(dataFolder, "slips")
}

function store(dataFolder: string, batch: SlipBatch): void {
	mkdirSync(folderIn(dataFolder), { recursive: true, mode: 0o700 })
	const file = join(folderIn(dataFolder), `${batch.id}.json`)
	writeFileSync(`${file}.part`, JSON.stringify(batch), { mode: 0o600, flush: true })
	renameSync(`${file}.part`, file)
}

/** Keeps the passwords that these accounts have just been given, to print. Returns the batch's id. */
export function keepSlips({ db, clock }: School, dataFolder: string, credentials: Credentials[]): string {
	const issued = credentials.map(({ username, password }) => {
		const { no, passwordHash } = accountNamed(db, username)
		return { userNo: no, password, hash: passwordHash }
	})
	const id = randomUUID()
	store(dataFolder, { id, madeAt: clock(), issued })
	return id
}

export function readBatch(dataFolder: string, id: string): SlipBatch | undefined {
	const file = join(folderIn(dataFolder), `${id}.json`)
	return FILE_NAME.test(`${id}.json`) && existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : undefined
}

/** Newest first. */
export function listBatches(dataFolder: string): SlipBatch[] {
	if (!existsSync(folderIn(dataFolder))) return []
	return readdirSync(folderIn(dataFolder))
		.flatMap((name) => readBatch(dataFolder, name.replace(/\.json$/, "")) ?? [])
		.sort((one, other) => other.madeAt - one.madeAt)
}

/** The batch's passwords that would sign in today. */
export function stillWorking(
	{ db, clock }: School,
	{ issued }: SlipBatch,
): { user: UserRow; password: string }[] {
	const numbers = sql`(select value from json_each(${JSON.stringify(issued.map(({ userNo }) => userNo))}))`
	const holders = db.select().from(users).where(inArray(users.no, numbers)).all()
	const byNumber = new Map(holders.map((user) => [user.no, user]))
	return issued.flatMap(({ userNo, password, hash }) => {
		const user = byNumber.get(userNo)
		return user?.passwordHash === hash && !hasLeft(user, clock()) ? [{ user, password }] : []
	})
}

/** What the batch's slips say today: with the present names, classes and languages. */
export function openBatch(school: School, dataFolder: string, batch: SlipBatch): Credentials[] {
	if (batch.openedAt === undefined) store(dataFolder, { ...batch, openedAt: school.clock() })
	return stillWorking(school, batch).map(({ user, password }) => credentialsOf(school, user, password))
}

export function eraseBatch(dataFolder: string, { id }: SlipBatch): void {
	rmSync(join(folderIn(dataFolder), `${id}.json`), { force: true })
}

export function keptUntil({ openedAt }: SlipBatch): number | undefined {
	return openedAt === undefined ? undefined : openedAt + SLIPS_KEPT_DAYS * DAY
}

/** Erases the batches whose time is up, and those in which no password works. */
export function sweepBatches(school: School, dataFolder: string): void {
	const now = school.clock()
	for (const batch of listBatches(dataFolder)) {
		// A batch is written just before its import commits.
		const isDead = now - batch.madeAt > HOUR && stillWorking(school, batch).length === 0
		if (isDead || now > (keptUntil(batch) ?? Infinity)) eraseBatch(dataFolder, batch)
	}
}
