import { readdirSync } from "node:fs"
import { expect, onTestFinished, test, vi } from "vitest"
import { startCommand } from "../../testing/commandLine"
import { scratchFolder } from "../../testing/eachTest"
import { officeClient } from "../../testing/officeClient"

test("the demo prints an office sign-in that works, and leaves nothing behind", async () => {
	const temporary = scratchFolder()
	vi.stubEnv("TMPDIR", temporary)
	const demo = await startCommand(["demo"]).finally(vi.unstubAllEnvs)
	onTestFinished(() => demo.stop())
	const [, username, password] = await vi.waitUntil(
		() => /\/office \((\S+) \/ (\S+)\)/.exec(demo.output()),
		10_000,
	)
	expect((await officeClient(demo.url).signIn({ username, password })).url).toBe("/office")
	expect(readdirSync(temporary)).toHaveLength(1)
	await demo.stop()
	expect(readdirSync(temporary)).toEqual([])
})
