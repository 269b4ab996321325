import type { ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { useSyncNow } from "../../hooks/school/account"
import { usePalette } from "../../hooks/ui/useTheme"

/** A scroll view hands its refresh control a style and children, which are passed on. */
export function PullToSync(props: Partial<RefreshControlProps>): ReactElement {
	const { brand } = usePalette()
	const sync = useSyncNow()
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
