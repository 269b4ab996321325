import type { SignIn } from "@school-diary/core"
import type { School } from "../../plumbing/context"
import { Refusal } from "../../plumbing/http/refusal"
import { findUser, normalizeUsername, userNamed, type UserRow } from "../users/users"
import { hashPassword, passwordMatches } from "./passwords"
import { hasLeft } from "./sessions"
import { throttleOf } from "./throttle"

type Credentials = Pick<SignIn, "username" | "password" | "installationId"> & { address: string }

function wrongCredentials(): Refusal {
	return new Refusal(401, "wrong_credentials", "The username or the password is wrong.")
}

/** The open account that a username and password stand for, or a refusal. */
export async function checkCredentials(school: School, typed: Credentials): Promise<UserRow> {
	const user = userNamed(school.db, typed.username)
	const isRight = await throttleOf(school).check(normalizeUsername(typed.username), () =>
		// An unknown name costs as much as a known one, so the time taken does not tell them apart.
		user
			? passwordMatches(user.passwordHash, typed.password)
			: hashPassword(typed.password).then(() => false),
	)
	if (!user || !isRight) throw wrongCredentials()
	if (hasLeft(user, school.clock()))
		throw new Refusal(401, "account_closed", "This account is closed. Ask the school office.")
	return user
}

/** The office may reset a password while it is being checked. Call this in the write that relies on the check. */
export function refuseIfReset({ db }: School, checked: UserRow): void {
	if (findUser(db, checked.id).passwordHash !== checked.passwordHash) throw wrongCredentials()
}
