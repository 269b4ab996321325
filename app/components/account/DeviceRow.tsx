import type { Device } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { dotted } from "../../helpers/format"
import { useWords } from "../../hooks/ui/useWords"
import { Row } from "../ui/Flex"
import { ListRow } from "../ui/ListRow"

const PLATFORMS = ["iOS", "Android", "Web"]

export function DeviceRow({ device, children }: { device: Device; children: ReactNode }): ReactElement {
	const { t, format } = useWords()
	const platform = PLATFORMS.find((name) => name.toLowerCase() === device.platform) ?? device.platform
	return (
		<ListRow
			title={device.name}
			detail={dotted(platform, t("devices.lastSeen", { time: format.moment(device.lastSeenAt) }))}
		>
			<Row wrap>{children}</Row>
		</ListRow>
	)
}
