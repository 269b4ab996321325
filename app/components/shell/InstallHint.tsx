import { useState, type PropsWithChildren, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SPACE } from "../../helpers/theme"
import { useInstallState } from "../../hooks/ui/usePhoneFact"
import { useWords } from "../../hooks/ui/useWords"
import { AppText, Hint } from "../ui/AppText"
import { RowsCard } from "../ui/Card"
import { Column, Row } from "../ui/Flex"
import { Icon } from "../ui/Icon"
import { Tappable } from "../ui/Tappable"

const STEPS = [1, 2, 3] as const

function Steps({ way }: { way: "menu" | "share" }): ReactElement {
	const { t } = useWords()
	return (
		<Column gap="snug" style={styles.padded}>
			{STEPS.map((step) => (
				<Row key={step} gap="snug" style={styles.step}>
					<AppText bold centered color="brand" style={styles.number}>
						{step}
					</AppText>
					<Column fill>
						<AppText>{t(`install.${way}.${step}`)}</AppText>
					</Column>
				</Row>
			))}
			{way === "share" && <Hint>{t("install.ownStorage")}</Hint>}
		</Column>
	)
}

/** Opens the browser's own prompt where it has one, and otherwise the steps. */
function InstallOffer({ isFirstStep }: { isFirstStep?: boolean }): ReactElement | null {
	const { t } = useWords()
	const { way, prompt } = useInstallState()
	const [isOpen, setOpen] = useState(false)
	if (way === null) return null
	if (way === "needsHttps") return <Hint centered>{t("install.needsHttps")}</Hint>
	return (
		<RowsCard>
			<Tappable
				aria-expanded={prompt ? undefined : isOpen}
				onPress={prompt ?? (() => setOpen(!isOpen))}
				style={styles.padded}
			>
				<Row gap="snug">
					<Icon name="download-outline" />
					<Column fill gap="hair">
						<AppText bold>{t("install.title")}</AppText>
						<Hint>{t(isFirstStep ? "install.beforeSignIn" : "install.gain")}</Hint>
					</Column>
					{!prompt && <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="inkSoft" />}
				</Row>
			</Tappable>
			{isOpen && !prompt && <Steps way={way} />}
		</RowsCard>
	)
}

/** The offer follows a sign-in form. On an iPhone it comes first, as the installed app will not share this sign-in. */
export function WithInstallOffer({ children }: PropsWithChildren): ReactElement {
	const isFirstStep = useInstallState(({ way }) => way === "share")
	return (
		<>
			{isFirstStep && <InstallOffer isFirstStep />}
			{children}
			{!isFirstStep && <InstallOffer />}
		</>
	)
}

/** The offer, and word that the browser holds the app's files once it does. */
export function InstallHint(): ReactElement {
	const { t } = useWords()
	const startsOffline = useInstallState((state) => state.startsOffline)
	return (
		<>
			<InstallOffer />
			{startsOffline && <Hint centered>{t("install.startsOffline")}</Hint>}
		</>
	)
}

const styles = StyleSheet.create({
	padded: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.snug },
	step: { alignItems: "flex-start" },
	number: { minWidth: 24 },
})
