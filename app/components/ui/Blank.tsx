import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { wordFailure } from "../../helpers/failures"
import { SPACE } from "../../helpers/theme"
import type { Query } from "../../hooks/ui/query"
import { usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Column } from "./Flex"
import { Icon, type IconName } from "./Icon"

interface BlankProps {
	icon: IconName
	title: string
	text?: string
	children?: ReactNode
}

/** Stands where there is nothing to show, and says why or what to do. */
export function Blank({ icon, title, text, children }: BlankProps): ReactElement {
	return (
		<Column gap="snug" style={styles.blank}>
			<Icon name={icon} size={64} color="edge" />
			<AppText size="title" bold centered>
				{title}
			</AppText>
			{text !== undefined && (
				<AppText color="inkSoft" centered style={styles.text}>
					{text}
				</AppText>
			)}
			{children}
		</Column>
	)
}

/** Stands for data that is not on the phone: still on its way, or out of reach. */
export function LoadingOrError({ query: { failure, retry } }: { query: Query<unknown> }): ReactElement {
	const { t } = useWords()
	const { brand } = usePalette()
	if (!failure)
		return (
			<ActivityIndicator
				size="large"
				color={brand}
				accessible
				accessibilityLabel={t("common.loading")}
				style={styles.blank}
			/>
		)
	return (
		<Blank icon="cloud-offline-outline" title={t("common.notDownloaded")} text={wordFailure(failure.code, t)}>
			<Button look="soft" label={t("common.retry")} onPress={retry} />
		</Blank>
	)
}

const styles = StyleSheet.create({
	blank: { alignItems: "center", paddingVertical: SPACE.wide },
	text: { maxWidth: 280 },
})
