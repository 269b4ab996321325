import { existsSync } from "node:fs"
import { buildServer, buildWebApp, install, INSTALLING } from "./steps.mjs"

if (!process.env[INSTALLING]) {
	const hasTools = existsSync(new URL("../node_modules/esbuild", import.meta.url))
	await install(hasTools && ["ci", "install"].includes(process.env.npm_command ?? ""))
	await buildServer()
	await buildWebApp()
}
