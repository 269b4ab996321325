import { ATTENDANCE } from "@school-diary/core"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import type { LogEditor } from "../../hooks/useLogEditor"
import { Awaited } from "../ui/Blank"
import { RowsCard } from "../ui/Card"
import { Row } from "../ui/Flex"
import { StateBadge } from "../ui/StateBadge"
import { RosterRow } from "./RosterRow"

export function Roster({ editor: { roster, access, changeMark } }: { editor: LogEditor }): ReactElement {
	const lines = roster.data
	if (!lines) return <Awaited source={roster} />
	return (
		<RowsCard>
			{/* The counts also explain the keys' icons. */}
			<Row wrap gap="hair" style={styles.counts}>
				{ATTENDANCE.map((state) => (
					<StateBadge
						key={state}
						state={state}
						detail={String(lines.filter((line) => line.attendance === state).length)}
					/>
				))}
			</Row>
			{lines.map((line) => (
				<RosterRow key={line.studentId} {...line} isEditable={access === "full"} onChange={changeMark} />
			))}
		</RowsCard>
	)
}

const styles = StyleSheet.create({
	counts: { padding: SPACE.snug },
})
