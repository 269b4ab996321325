import { execFile, spawn } from "node:child_process"
import { once } from "node:events"
import { fileURLToPath } from "node:url"

export const BUILT = fileURLToPath(new URL("../../dist/cli.js", import.meta.url))

/** Runs the built command line to its end. */
export function runCommand(...words: string[]) {
	return runProgram([process.execPath, BUILT], ...words)
}

export function runProgram(program: string[], ...words: string[]) {
	return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
		execFile(program[0]!, [...program.slice(1), ...words], { maxBuffer: 2 ** 28 }, (error, stdout, stderr) =>
			resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
		)
	})
}

/** Starts `serve` or `demo` on a free port, and waits for it to print its address. */
export async function startCommand(words: string[], program = [process.execPath, BUILT]) {
	const child = spawn(program[0]!, [...program.slice(1), ...words, "--port", "0"], {
		stdio: ["ignore", "pipe", "inherit"],
	})
	const exited = once(child, "exit").then(([code]) => code)
	let output = ""
	const url = await new Promise<string>((resolve, reject) => {
		child.stdout.on("data", (chunk) => {
			const [address] = /http:\S+(?=\n)/.exec((output += chunk)) ?? []
			if (address) resolve(address)
		})
		void exited.then(() => reject(new Error(`It ended with: ${output}`)))
	})
	const stop = (signal: NodeJS.Signals = "SIGTERM") => {
		child.kill(signal)
		return exited
	}
	return { url, pid: child.pid!, stop, output: () => output }
}
