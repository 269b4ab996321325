import { z } from "zod"
import { changeOfficePassword } from "../../office/clerks/sessions"
import { BadValue } from "../../office/problems"
import { because, Card, defineForm, definePage, Field, Form } from "../kit"
import { ACCOUNT } from "../kit/shell"
import { say } from "./texts"

const SHORTEST = 12
const FEWEST_DISTINCT = 6

const passwords = z
	.object({
		password: z.string().max(200),
		newPassword: z
			.string()
			.min(SHORTEST, { abort: true })
			.max(200)
			.refine((text) => new Set(text).size >= FEWEST_DISTINCT && /\D/.test(text), because(say.tooPlain())),
		newPasswordAgain: z.string(),
	})
	.refine((typed) => typed.newPassword === typed.newPasswordAgain, because(say.differ(), "newPasswordAgain"))

export const passwordTab = { title: say.myPassword(), path: ACCOUNT }

export const passwordPage = definePage({
	path: ACCOUNT,
	answer() {
		const fresh = { type: "password", autocomplete: "new-password", required: true } as const
		const body = (
			<Card>
				<Form action={ACCOUNT} submit={say.change()}>
					<Field {...fresh} name="password" label={say.presentPassword()} autocomplete="current-password" />
					<Field
						{...fresh}
						name="newPassword"
						label={say.newPassword()}
						hint={say.passwordHint({ least: SHORTEST })}
					/>
					<Field {...fresh} name="newPasswordAgain" label={say.passwordAgain()} />
				</Form>
			</Card>
		)
		return { title: say.myPassword(), body }
	},
})

export const passwordForm = defineForm({
	path: ACCOUNT,
	input: passwords,
	async act({ school, clerk: username, caller }, { password, newPassword }) {
		const notice = say.changed({ username })
		if (!(await changeOfficePassword(school, { username, password, ...caller }, newPassword, notice)))
			throw new BadValue(say.wrongPresent(), "password")
		return { notice, record: null }
	},
})
