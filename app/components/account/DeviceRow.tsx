import { schoolDate, type Device } from "@school-diary/core"
import type { ReactElement, ReactNode } from "react"
import { useWords } from "../../hooks/ui/useWords"
import { Hint } from "../ui/AppText"
import { Column, Row } from "../ui/Flex"
import { ListRow } from "../ui/ListRow"

interface DeviceRowProps {
	device: Device
	end?: ReactNode
	children: ReactNode
}

const dayOf = (instant: string): string => schoolDate(Date.parse(instant))
const yearOf = (instant: string): string => dayOf(instant).slice(0, 4)

export function DeviceRow({
	device: { name, signedInAt, lastSeenAt },
	end,
	children,
}: DeviceRowProps): ReactElement {
	const { t, format } = useWords()
	const signedIn =
		signedInAt &&
		(yearOf(signedInAt) === yearOf(lastSeenAt)
			? format.moment(signedInAt)
			: format.fullDate(dayOf(signedInAt)))
	return (
		<ListRow title={name} end={end}>
			<Column gap="tight">
				<Column>
					{signedIn !== null && <Hint>{t("devices.signedIn", { time: signedIn })}</Hint>}
					<Hint>{t("devices.lastUsed", { time: format.moment(lastSeenAt) })}</Hint>
				</Column>
				<Row wrap>{children}</Row>
			</Column>
		</ListRow>
	)
}
