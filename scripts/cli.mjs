// Runs the command line from a checkout, first installing and building whatever is missing or stale.
import { buildServer, buildWebApp, install } from "./steps.mjs"

await install()
await buildServer()
if (["demo", "serve"].includes(process.argv[2] ?? "")) await buildWebApp()

// npm runs scripts in the package's folder, but paths are typed from the user's own.
process.chdir(process.env.INIT_CWD ?? ".")
await import(new URL("../dist/cli.js", import.meta.url).href)
