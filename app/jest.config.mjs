export default {
	preset: "jest-expo",
	setupFiles: ["react-native-gesture-handler/jestSetup", "./testing/standIns.ts"],
	// The sync engine is tested against the real server, by Vitest.
	testPathIgnorePatterns: ["/node_modules/", "/services/(sync|school)/"],
	// The app's own code goes through the React compiler, as it does in a build.
	transform: {
		"^(?!.*node_modules).*\\.tsx?$": [
			"babel-jest",
			{
				presets: ["babel-preset-expo"],
				caller: { name: "metro", bundler: "jest", platform: "ios", supportsReactCompiler: true },
			},
		],
	},
	transformIgnorePatterns: [
		"/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@noble|uuid|nanoevents|intl-pluralrules))",
	],
	// With no cache, the first test of a file also waits for the whole app to be compiled.
	testTimeout: 300_000,
}
