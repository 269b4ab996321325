import type { ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { useEngine } from "../../hooks/school/account"
import { useAction } from "../../hooks/ui/useAction"
import { usePalette } from "../../hooks/ui/useTheme"

/** A scroll view hands its refresh control a style and children, which are passed on. */
export function PullToSync(props: Partial<RefreshControlProps>): ReactElement {
	const engine = useEngine()
	const { brand } = usePalette()
	const sync = useAction(() => engine.sync())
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
