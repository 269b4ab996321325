import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins"

/**
 * expo-notifications claims Apple's push service, which local notifications do not use and a free developer
 * account cannot sign. List this before it: plugins change a file in the reverse of their order.
 */
const withNoRemotePush: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (mod) => {
		delete mod.modResults["aps-environment"]
		return mod
	})

export default withNoRemotePush
