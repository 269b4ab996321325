import {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	XML,
	type ConfigPlugin,
} from "expo/config-plugins"

const RULES = "data_extraction_rules"
const NOTHING = {
	exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
		$: { domain, path: "." },
	})),
}

/**
 * From Android 12, `allowBackup: false` does not stop the copy to a new phone. That copy would hold the school's
 * data without the keystore's passcode, and an outbox that the old phone still sends.
 */
const withNoDeviceTransfer: ConfigPlugin = (config) => {
	const withRulesNamed = withAndroidManifest(config, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
		application.$["android:dataExtractionRules"] = `@xml/${RULES}`
		return mod
	})
	return withDangerousMod(withRulesNamed, [
		"android",
		async (mod): Promise<typeof mod> => {
			const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot)
			await XML.writeXMLAsync({
				path: `${resources}/xml/${RULES}.xml`,
				xml: { "data-extraction-rules": { "cloud-backup": NOTHING, "device-transfer": NOTHING } },
			})
			return mod
		},
	])
}

export default withNoDeviceTransfer
