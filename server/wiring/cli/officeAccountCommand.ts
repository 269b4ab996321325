import type { Command } from "commander"
import type { School } from "../../plumbing/context"
import { hasSchool, openFolder } from "../../plumbing/folder/dataFolder"
import { issueOfficeAccount, officeUsernames, removeOfficeAccount } from "../../school/office/clerks/accounts"
import { readNameplate } from "../../school/office/nameplate"
import { dataOption, using, withSchool, type WithData } from "./options"

const USERNAME = /^[\p{L}\d][\p{L}\d._@-]{0,39}$/u

async function issue(school: School, typed: string): Promise<void> {
	const { username, password, isNew } = await issueOfficeAccount(school, typed)
	console.log(
		isNew ? `Created the office account ${username}.` : `Reset ${username}, and signed it out everywhere.`,
	)
	console.log(`Its password is ${password}`)
	console.log(`Sign in at ${readNameplate(school.db).address ?? "the server's address, followed by "}/office`)
}

async function remove(school: School, username: string): Promise<void> {
	if (await removeOfficeAccount(school, username))
		return console.log(`Removed the office account ${username}.`)
	throw new Error(
		`There is no office account ${username}. There are: ${officeUsernames(school.db).join(", ") || "none"}.`,
	)
}

export function addOfficeAccountCommand(program: Command): void {
	program
		.command("office-account <username>")
		.description("create a sign-in to the office's pages, or reset it, and print its password")
		.addOption(dataOption())
		.option("--remove", "end the account and its sessions")
		.action((username: string, options: WithData & { remove?: boolean }) => {
			if (options.remove) return withSchool(options, (school) => remove(school, username))
			if (!USERNAME.test(username))
				throw new Error(
					"A username is up to 40 letters, digits and . _ @ -, and starts with a letter or digit.",
				)
			if (!hasSchool(options.data)) console.log(`${options.data} had no school, so an empty one was started.`)
			return using(openFolder(options.data), (school) => issue(school, username))
		})
}
