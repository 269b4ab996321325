import { addDays, announcementTextSchema, schoolDate, threadTextSchema } from "@school-diary/core"
import type { Command } from "commander"
import { resetPassword } from "../../school/office/accounts"
import { schoolMoment } from "../../school/office/exports"
import { repliesToOffice, sendOfficeAnnouncement, sendOfficeMessage } from "../../school/office/mail"
import { parseDate } from "../../school/office/sheets/dates"
import { writePasswordFiles } from "../../school/office/slips"
import { dataOption, printable, readAs, withSchool, type WithData } from "./options"

const REPLY_DAYS = 30

export function addPeopleCommands(program: Command): void {
	program
		.command("reset-password <username>")
		.description("give an account a new password, and sign out all of its devices")
		.addOption(dataOption())
		.action((username: string, options: WithData) =>
			withSchool(options, async (school) => {
				const issued = await resetPassword(school, username)
				console.log(`The new password of ${issued.username} is ${issued.password}`)
				console.log(`Slip to print: ${writePasswordFiles(options.data, school.clock(), [issued]).at(-1)}`)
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
			await withSchool(options, (school) =>
				sendOfficeMessage(school, usernames, threadTextSchema.parse(options)),
			)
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
			await withSchool(options, (school) =>
				sendOfficeAnnouncement(school, options.class, announcementTextSchema.parse(options)),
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
