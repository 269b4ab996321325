import expo from "eslint-config-expo/flat.js"
import i18next from "eslint-plugin-i18next"
import imports from "eslint-plugin-import"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"]
const INTERFACE = ["app/screens/**", "app/components/**", "app/navigation/**"]
const NO_SERVER = { regex: "(^|/)server/", message: "The app and the server share only core." }
const NO_APP = { regex: "(^|/)app/", message: "The app and the server share only core." }

/** The app's folders, lowest first. Each imports only itself and those before it. */
const APP_ORDER = [
	"plugins",
	"assets",
	"types",
	"locales",
	"services/sync",
	"services/phone",
	"services/school",
	"services/schoolEngine.ts",
	"helpers",
	"stores",
	"hooks/ui",
	"hooks/engine",
	"hooks/school",
	"components/ui",
	"components/account",
	"components/shell",
	"components/diary",
	"components/grades",
	"components/topics",
	"components/log",
	"components/teacher",
	"components/classes",
	"components/attendance",
	"components/gradebook",
	"components/messages",
	"components/tuition",
	"screens/shared",
	"screens/account",
	"screens/student",
	"screens/teacher",
	"navigation",
	"startup",
]
const SERVER_ORDER = [
	...["paymentSettings.ts", "database", "context.ts", "http", "sync", "folder"].map(
		(name) => `plumbing/${name}`,
	),
	...[
		"users",
		"classes",
		"accounts",
		"notifications",
		"lessons",
		"grades",
		"messages",
		"announcements",
		"tuition",
		"office",
		"pages",
	].map((name) => `school/${name}`),
	...["api", "demo", "cli"].map((name) => `wiring/${name}`),
]
const NO_ENGINE = [
	{ regex: "^(axios|swr|zustand)(/|$)|async-storage|^expo-(sqlite|secure-store)" },
	{ regex: "/hooks/engine/|/services/(?!phone/(biometrics|errorLog|keyboard|sharing)$)" },
	{ regex: "/stores/session$", importNames: ["engineOf"] },
	{
		regex: "^@school-diary/core$",
		importNames: ["VIEWS", "viewKey", "splitViewKey", "ViewKind", "ViewData"],
	},
].map((pattern) => ({ ...pattern, message: "A screen reads and writes through hooks/school." }))

/** What makes the React compiler skip a component, besides the causes that Expo's rules refuse already. */
const COMPILER_SKIPS = ["capitalized-calls", "hooks", "invariant", "rule-suppression", "syntax", "todo"]

function forbid(files, ...patterns) {
	return { files, ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } }
}

function importsDownwards(root, order) {
	const zones = order.map((folder, index) => ({
		target: `${root}/${folder}`,
		from: root,
		except: ["node_modules", ...order.slice(0, index + 1)],
		message: "A folder imports only those before it in eslint.config.mjs.",
	}))
	return {
		files: [`${root}/**`],
		ignores: TESTS,
		rules: {
			"import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
			"import/no-cycle": ["error", { ignoreExternal: true }],
		},
	}
}

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "app/android", "app/ios", "test-results", "playwright-report"]),
	{ files: ["app/**"], extends: [expo] },
	{
		files: ["app/**"],
		ignores: TESTS,
		rules: Object.fromEntries(COMPILER_SKIPS.map((rule) => [`react-hooks/${rule}`, "error"])),
	},
	{ ignores: ["app/**"], extends: [typescript.configs.base, imports.flatConfigs.typescript] },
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
	forbid(INTERFACE, NO_SERVER, ...NO_ENGINE),
	importsDownwards("core", ["contract", "rules", "look"]),
	importsDownwards("server", SERVER_ORDER),
	importsDownwards("app", APP_ORDER),
	{
		files: INTERFACE,
		ignores: TESTS,
		plugins: { i18next },
		rules: {
			"no-restricted-globals": ["error", "fetch", "WebSocket", "localStorage", "sessionStorage"],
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
