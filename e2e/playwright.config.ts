import { defineConfig } from "@playwright/test"
import { LAUNCH_OPTIONS } from "./support/chromium"

export default defineConfig({
	outputDir: "../test-results",
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	projects: [
		{ name: "app", testIgnore: ["package.spec.ts", "phoneProjects.spec.ts"] },
		{ name: "package", testMatch: "package.spec.ts" },
		{ name: "phones", testMatch: "phoneProjects.spec.ts", fullyParallel: false },
	],
	reporter: "list",
	use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000, screenshot: "only-on-failure" },
})
