declare module "react-native-web" {
	import type { ReactElement } from "react"

	export function unstable_createElement<Props>(tag: string, props: { style: unknown }): ReactElement<Props>
}
