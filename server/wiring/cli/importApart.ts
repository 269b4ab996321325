import { execFile } from "node:child_process"
import { resolve as absolute } from "node:path"
import { fileURLToPath } from "node:url"
import type { ImportCommandOptions, ImportResult } from "./importCommand"

/** The build bundles this module into the command itself. */
const COMMAND = fileURLToPath(import.meta.url)

/** Files in one folder. The report gives their names, and not the folder's. */
export interface Upload {
	folder: string
	names: readonly string[]
}

/** An import takes seconds and much memory, so a server has the `import` command do it in its own process. */
export function importApart(
	{ folder, names }: Upload,
	{ data, lang, dryRun, confirm, fingerprint }: Omit<ImportCommandOptions, "json">,
	command: string = COMMAND,
): Promise<ImportResult> {
	const words = [command, "import", "--json", `--data=${absolute(data)}`, `--lang=${lang}`]
	if (dryRun) words.push("--dry-run")
	if (confirm) words.push("--confirm")
	if (fingerprint !== undefined) words.push(`--fingerprint=${fingerprint}`)
	words.push("--", ...names)
	return new Promise<string>((resolve, reject) => {
		// A refused import fails too, but with a report.
		execFile(process.execPath, words, { cwd: folder, maxBuffer: Infinity }, (error, stdout, stderr) =>
			stdout ? resolve(stdout) : reject(new Error(stderr.trim() || error?.message)),
		)
	}).then((printed): ImportResult => JSON.parse(printed))
}
