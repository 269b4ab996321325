import expo from "eslint-config-expo/flat.js"
import i18next from "eslint-plugin-i18next"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"]
const INTERFACE = ["app/screens/**", "app/components/**", "app/navigation/**"]
const NO_SERVER = { regex: "(^|/)server/", message: "The app and the server share only core." }
const NO_APP = { regex: "(^|/)app/", message: "The app and the server share only core." }

function forbid(files, ...patterns) {
	return { files, ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } }
}

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "app/android", "app/ios", "test-results", "playwright-report"]),
	{ files: ["app/**"], extends: [expo] },
	{ ignores: ["app/**"], extends: [typescript.configs.base] },
	{
		files: ["**/*.{ts,tsx}", "*.mjs", "scripts/*.mjs"],
		rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TESTS,
		rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
	},
	{
		files: TESTS,
		rules: {
			"@typescript-eslint/no-non-null-assertion": "off",
			"@typescript-eslint/no-require-imports": "off",
		},
	},
	forbid(["core/**"], NO_APP, NO_SERVER, { regex: "^node:", message: "Core does no I/O." }),
	forbid(["server/**"], NO_APP),
	forbid(["app/**"], NO_SERVER),
	forbid(INTERFACE, NO_SERVER, {
		regex: "^axios$|async-storage",
		message: "A screen reads and writes through hooks.",
	}),
	{
		files: INTERFACE,
		ignores: TESTS,
		plugins: { i18next },
		rules: {
			"i18next/no-literal-string": [
				"error",
				{
					mode: "jsx-only",
					"jsx-attributes": {
						include: [
							"title",
							"subtitle",
							"label",
							"text",
							"detail",
							"placeholder",
							"aria-label",
							"accessibility.*",
						],
					},
					callees: { exclude: ["t", "navigation\\..*", "format\\..*", "set[A-Z].*"] },
					"object-properties": { include: ["title", "label", "text"] },
					words: { exclude: [/^\P{L}*$/u] },
				},
			],
		},
	},
)
