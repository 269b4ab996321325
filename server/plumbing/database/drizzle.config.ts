import { defineConfig } from "drizzle-kit"

export default defineConfig({
	dialect: "sqlite",
	casing: "snake_case",
	schema: "./server/*/*/tables.ts",
	out: "./server/plumbing/database/migrations",
})
