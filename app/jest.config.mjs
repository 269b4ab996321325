export default {
	preset: "jest-expo",
	setupFiles: ["react-native-gesture-handler/jestSetup", "./testing/standIns.ts"],
	// The sync engine is tested against the real server, by Vitest.
	testPathIgnorePatterns: ["/node_modules/", "/services/(sync|school)/"],
	transformIgnorePatterns: [
		"/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@noble|uuid|nanoevents|intl-pluralrules))",
	],
	testTimeout: 120_000,
}
