import type { SignIn } from "@school-diary/core"
import { desc, eq, max, min, sql } from "drizzle-orm"
import type { School } from "../../plumbing/context"
import { prepared } from "../../plumbing/database/prepared"
import { Refusal } from "../../plumbing/http/refusal"
import { findUser, lookOfUsername, userNamed, type UserRow } from "../users/users"
import { hasLeft } from "./sessions"
import { devices } from "./tables"
import { throttleOf } from "./throttle"

type Credentials = Pick<SignIn, "username" | "password" | "installationId"> & { address: string }

/** Each has tries of its own, so someone who once had the password must not be able to lay in a stock. */
const INSTALLATIONS_KNOWN = 10

/** Signed-out ones too: a reset signs out the owner's own phone, which must still get back in. */
const latestInstallations = prepared((db) =>
	db
		.select({ id: devices.installationId })
		.from(devices)
		.where(eq(devices.userId, sql.placeholder("userId")))
		.groupBy(devices.installationId)
		.orderBy(min(devices.revoked), desc(max(devices.lastSeenAt)))
		.limit(INSTALLATIONS_KNOWN)
		.prepare(),
)

function wrongCredentials(): Refusal {
	return new Refusal(401, "wrong_credentials", "The username or the password is wrong.")
}

/** The open account that a username and password stand for, or a refusal. */
export async function checkCredentials(school: School, typed: Credentials): Promise<UserRow> {
	const user = userNamed(school.db, typed.username)
	const known = latestInstallations(school.db).all({ userId: user?.id ?? "" })
	const isRight = await throttleOf(school).check({
		account: `app:${lookOfUsername(typed.username)}`,
		passwordHash: user?.passwordHash,
		password: typed.password,
		address: typed.address,
		installationId: typed.installationId,
		isKnown: known.some(({ id }) => id === typed.installationId),
	})
	if (!user || !isRight) throw wrongCredentials()
	if (hasLeft(user, school.clock()))
		throw new Refusal(401, "account_closed", "This account is closed. Ask the school office.")
	return user
}

/** The office may reset a password while it is being checked. Call this in the write that relies on the check. */
export function refuseIfReset({ db }: School, checked: UserRow): void {
	if (findUser(db, checked.id).passwordHash !== checked.passwordHash) throw wrongCredentials()
}
