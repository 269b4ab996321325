import { fileURLToPath } from "node:url"
import { SECOND } from "@school-diary/core"
import { closeSchool, type School } from "../../plumbing/context"
import type { Api } from "../../plumbing/http/api"
import { buildServer } from "../api/server"

export interface Address {
	host: string
	port: number
}

/** The build puts the web app and the command beside this module's chunk. */
const WEB_ROOT = fileURLToPath(new URL("./web", import.meta.url))
export const PROGRAM: string = fileURLToPath(new URL("./cli.js", import.meta.url))
const DRAIN_LIMIT = 5 * SECOND
/** Connections not yet taken in. Past Node's 511, a phone's is dropped and tried again a second later. */
const BACKLOG = 4096

export function serverWithWebApp(school: School, data: string, rateLimit?: number): Api {
	const office = { data, program: PROGRAM }
	return buildServer(school, { webRoot: WEB_ROOT, office, rateLimit, logger: { level: "warn" } })
}

/** Listens until SIGTERM or SIGINT, then answers the requests under way and closes the database. */
export async function listen(server: Api, school: School, { host, port }: Address): Promise<string> {
	async function stop(): Promise<void> {
		// A phone that has lost its signal would never finish closing its connection.
		setTimeout(() => {
			server.server.closeAllConnections()
			for (const socket of server.websocketServer.clients) socket.terminate()
		}, DRAIN_LIMIT).unref()
		await server.close()
		await closeSchool(school)
	}

	let stopping: Promise<void> | undefined
	try {
		const url = await server.listen({ host, port, backlog: BACKLOG })
		for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => void (stopping ??= stop()))
		return url
	} catch (error) {
		await stop()
		throw error
	}
}
