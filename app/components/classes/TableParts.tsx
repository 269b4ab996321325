import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { SPACE } from "../../helpers/theme"
import { Hint } from "../ui/AppText"
import { Column, Row } from "../ui/Flex"
import { StudentName } from "../ui/TableCells"

export function NamesHeading({ title }: { title: string }): ReactElement {
	return (
		<Hint size="badge" bold style={styles.name}>
			{title}
		</Hint>
	)
}

interface NameRowProps {
	name: string
	label?: string
	/** Stands before the name. */
	children?: ReactNode
}

export function NameRow({ name, label = name, children }: NameRowProps): ReactElement {
	return (
		<Row accessible role="img" aria-label={label} gap="hair" style={styles.name}>
			{children}
			<StudentName title={name} />
		</Row>
	)
}

/** Explains a table, under its last row. */
export function TableNotes({ children }: { children: ReactNode }): ReactElement {
	return (
		<Column gap="tight" style={[styles.notes, { marginBottom: useSafeAreaInsets().bottom }]}>
			{children}
		</Column>
	)
}

const styles = StyleSheet.create({
	name: { paddingLeft: SPACE.snug, paddingRight: SPACE.hair },
	notes: { padding: SPACE.snug },
})
