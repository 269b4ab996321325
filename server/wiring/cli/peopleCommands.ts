import { readFile, stat } from "node:fs/promises"
import { addDays, announcementTextSchema, schoolDate, threadTextSchema } from "@school-diary/core"
import type { Command } from "commander"
import type { School } from "../../plumbing/context"
import { hasLeft } from "../../school/accounts/sessions"
import { accountNamed, resetPassword } from "../../school/office/accounts"
import { recording } from "../../school/office/clerks/record"
import { schoolMoment } from "../../school/office/exports"
import { repliesToOffice, sendOfficeAnnouncement, sendOfficeMessage } from "../../school/office/mail"
import { readNameplate } from "../../school/office/nameplate"
import type { Credentials } from "../../school/office/newAccounts"
import { word } from "../../school/office/phrases"
import { parseDate } from "../../school/office/sheets/dates"
import { checkFileSize } from "../../school/office/sheets/limits"
import { writePasswordFiles } from "../../school/office/slips/files"
import { missingFromSlips } from "../../school/office/slips/page"
import { checkPasswordList } from "../../school/office/slips/reprint"
import { say } from "../../school/office/texts/record"
import { dataOption, printable, readAs, withSchool, type WithData } from "./options"

const REPLY_DAYS = 30

function printSlips(school: School, { data }: WithData, issued: Credentials[]): void {
	const page = writePasswordFiles(school, data, issued).at(-1)
	console.log(`${issued.length === 1 ? "Slip" : `${issued.length} slips`} to print: ${page}`)
	const missing = missingFromSlips(readNameplate(school.db))
	if (missing) console.error(word(missing, "en"))
}

export function addPeopleCommands(program: Command): void {
	program
		.command("reset-password <username>")
		.description("give an account a new password, and sign out all of its devices")
		.addOption(dataOption())
		.action((username: string, options: WithData) =>
			withSchool(options, async (school) => {
				const user = accountNamed(school.db, username)
				const line = say.passwordReset({ name: user.displayName, username: user.username })
				const issued = await resetPassword(recording(school, null, line), username)
				console.log(`The new password of ${issued.username} is ${issued.password}`)
				printSlips(school, options, [issued])
				if (hasLeft(user, school.clock()))
					console.error(`It will not sign in: this account's last day was ${user.activeUntil}.`)
			}),
		)

	program
		.command("reprint-slips <file>")
		.description("make the slips of a passwords-*.csv file again, with today's school, names and languages")
		.addOption(dataOption())
		.action((file: string, options: WithData) =>
			withSchool(options, async (school) => {
				checkFileSize((await stat(file)).size)
				const { working, dead } = await checkPasswordList(school, await readFile(file))
				if (dead.length > 0)
					console.error(printable(`Left out, as they no longer sign in: ${dead.join(", ")}`))
				if (working.length === 0) throw new Error("There is no slip to make. Use reset-password.")
				printSlips(school, options, working)
			}),
		)

	program
		.command("message <username...>")
		.description(
			"write to accounts as the school office (a child and their parents share one); the same subject again continues the thread",
		)
		.addOption(dataOption())
		.requiredOption("--subject <text>", "the thread's subject")
		.requiredOption("--body <text>", "the message")
		.action(async (usernames: string[], options: WithData) => {
			const text = threadTextSchema.parse(options)
			const line = say.messageSent({ subject: text.subject, to: usernames })
			await withSchool(options, (school) => sendOfficeMessage(recording(school, null, line), usernames, text))
			console.log("Sent.")
		})

	program
		.command("announce")
		.description("publish an announcement as the school office")
		.addOption(dataOption())
		.requiredOption("--title <text>", "the title")
		.requiredOption("--body <text>", "the text")
		.option("--class <class>", "one class; the whole school by default")
		.action(async (options: WithData & { class?: string }) => {
			const text = announcementTextSchema.parse(options)
			const line = say.announced({ title: text.title, to: options.class ?? say.wholeSchool() })
			await withSchool(options, (school) =>
				sendOfficeAnnouncement(recording(school, null, line), options.class, text),
			)
			console.log("Published.")
		})

	program
		.command("replies")
		.description("show the replies to the office's messages")
		.addOption(dataOption())
		.option("--since <date>", `the first day to show; ${REPLY_DAYS} days ago by default`, readAs(parseDate))
		.action(async (options: WithData & { since?: string }) => {
			const replies = await withSchool(options, ({ db, clock }) =>
				repliesToOffice(db, options.since ?? addDays(schoolDate(clock()), -REPLY_DAYS)),
			)
			for (const { sentAt, name, username, subject, body } of replies) {
				console.log(
					printable(
						`${schoolMoment(sentAt)}  ${name} (${username}): ${subject}\n${body.replace(/^/gm, "    ")}\n`,
					),
				)
			}
			if (replies.length === 0) console.log("No replies.")
		})
}
