import type { FastifyInstance } from "fastify"
import { z } from "zod"
import { officeUsernames } from "../../office/clerks/accounts"
import { endOfficeSession, openOfficeSession } from "../../office/clerks/sessions"
import { BadValue } from "../../office/problems"
import { Card, Field, Form, Hint, Notice, ownUrl, readInput, type Fields } from "../kit"
import { readBody } from "../kit/body"
import { setCookie } from "../kit/caller"
import { SIGN_IN, SIGN_OUT } from "../kit/shell"
import type { Site } from "../kit/site"
import { say } from "./texts"

const credentials = z.object({ username: z.string().max(200), password: z.string().max(200) })

export function signInRoutes(server: FastifyInstance, site: Site): void {
	const { school } = site

	server.get(SIGN_IN, (request, reply) => {
		const next = ownUrl((request.query as Fields).next)
		const { clerk, t } = site.visitOf(reply)
		if (clerk) return site.send(reply, { redirect: next })
		const body = (
			<Card>
				{officeUsernames(school.db).length === 0 && <Notice tone="caution">{t(say.noAccounts())}</Notice>}
				{/[?&]kept=/.test(next) && <Notice>{t(say.formWaits())}</Notice>}
				<Form action={SIGN_IN} hidden={{ next }} submit={say.signIn()}>
					<Field name="username" label={say.username()} autocomplete="username" required />
					<Field
						name="password"
						label={say.password()}
						type="password"
						autocomplete="current-password"
						required
					/>
				</Form>
				<Hint text={say.forgotten()} />
				<a href="/">{t(say.toDiary())}</a>
			</Card>
		)
		return site.send(reply, { title: say.signInTitle(), body })
	})

	server.post(SIGN_IN, async (request, reply) => {
		const { fields } = await readBody(request)
		site.checkOrigin(reply, fields)
		try {
			const token = await openOfficeSession(school, {
				...readInput(credentials, fields),
				...site.visitOf(reply).caller,
			})
			if (!token) throw new BadValue(say.wrong(), "password")
			setCookie(school, reply, "session", token)
			return reply.redirect(ownUrl(fields.next), 303)
		} catch (error) {
			return site.sendBack(reply, fields, error)
		}
	})

	server.post(SIGN_OUT, async (request, reply) => {
		site.checkOrigin(reply, (await readBody(request)).fields)
		await endOfficeSession(school, site.callerOf(reply).session)
		setCookie(school, reply, "session", "")
		return reply.redirect(SIGN_IN, 303)
	})
}
