import type { ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { useReplica } from "../../hooks/useAccount"
import { useAction } from "../../hooks/useAction"
import { usePalette } from "../../hooks/useTheme"

/** A scroll view hands its refresh control a style and children, which are passed on. */
export function PullToSync(props: Partial<RefreshControlProps>): ReactElement {
	const replica = useReplica()
	const { brand } = usePalette()
	const sync = useAction(() => replica.sync())
	return (
		<RefreshControl
			{...props}
			refreshing={sync.isBusy}
			onRefresh={sync.run}
			tintColor={brand}
			colors={[brand]}
		/>
	)
}
