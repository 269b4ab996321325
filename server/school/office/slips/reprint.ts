import type { School } from "../../../plumbing/context"
import { passwordMatches } from "../../accounts/passwords"
import { hasLeft } from "../../accounts/sessions"
import { userNamed } from "../../users/users"
import { credentialsOf } from "../accounts"
import type { Credentials } from "../newAccounts"
import { BadValue } from "../problems"
import { readSeparated } from "../sheets/separated"
import { tidyCell } from "../sheets/table"
import { say } from "../texts/slips"

/** As many as Node's pool hashes at once. */
const BATCH = 4

function isPasswordList([header]: string[][]): boolean {
	return header?.[0] === "username" && header[1] === "password"
}

/** Sorts the rows of a `passwords-*.csv` file into those that would sign in today, and the usernames of the rest. */
export async function checkPasswordList(
	school: School,
	bytes: Buffer,
): Promise<{ working: Credentials[]; dead: string[] }> {
	const rows = await readSeparated(bytes, (top) => Number(isPasswordList(top)))
	if (!isPasswordList(rows)) throw new BadValue(say.notAPasswordList())
	const listed = rows
		.slice(1)
		.map((cells) => cells.map(tidyCell))
		.filter(([username]) => username)

	async function check([username = "", password = ""]: string[]): Promise<Credentials | string> {
		const user = userNamed(school.db, username)
		const works =
			user && !hasLeft(user, school.clock()) && (await passwordMatches(user.passwordHash, password))
		return works ? credentialsOf(school, user, password) : username
	}
	const checked: (Credentials | string)[] = []
	for (let done = 0; done < listed.length; done += BATCH)
		checked.push(...(await Promise.all(listed.slice(done, done + BATCH).map(check))))
	return {
		working: checked.filter((one) => typeof one !== "string"),
		dead: checked.filter((one) => typeof one === "string"),
	}
}
