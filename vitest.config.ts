import { defineConfig } from "vitest/config"

export default defineConfig({
	test: {
		// The app's sync engine is plain TypeScript, so it is tested here against the real server.
		include: ["{core,server,app/services/sync,app/services/school}/**/*.test.ts"],
		globalSetup: "server/testing/buildFirst.ts",
		testTimeout: 180_000,
		hookTimeout: 180_000,
		// Far from the school's own zone, so that any use of the machine's shows.
		env: { TZ: "America/New_York" },
	},
})
