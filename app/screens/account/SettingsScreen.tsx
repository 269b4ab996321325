import type { ReactElement } from "react"
import { Linking, Platform } from "react-native"
import { BiometricsSwitch } from "../../components/account/BiometricsSwitch"
import { LanguageChoices } from "../../components/account/LanguageChoices"
import { SignOutButton } from "../../components/account/SignOutButton"
import { TextSizeSlider } from "../../components/account/TextSizeSlider"
import { DetailHeader } from "../../components/shell/Headers"
import { Screen } from "../../components/shell/Screen"
import { Button } from "../../components/ui/Button"
import { Card, RowsCard } from "../../components/ui/Card"
import { Choices } from "../../components/ui/Choices"
import { ListRow } from "../../components/ui/ListRow"
import { Notice } from "../../components/ui/Notice"
import { useAreBannersDenied } from "../../hooks/ui/usePhoneFact"
import { useRouter } from "../../hooks/ui/useRouter"
import { useWords } from "../../hooks/ui/useWords"
import { changePasscode, useLock } from "../../stores/lock"
import { changeSettings, THEME_CHOICES, useSettings } from "../../stores/settings"

function BannersHint(): ReactElement | null {
	const { t } = useWords()
	if (!useAreBannersDenied()) return null
	return (
		<Notice tone="info" text={t("settings.bannersDenied")}>
			{Platform.OS !== "web" && (
				<Button look="soft" label={t("settings.openSystem")} onPress={() => void Linking.openSettings()} />
			)}
		</Notice>
	)
}

export function SettingsScreen(): ReactElement {
	const { t } = useWords()
	const navigation = useRouter()
	const chosenTheme = useSettings((settings) => settings.theme)
	const usesBiometrics = useLock((state) => state.passcode?.biometricEnabled ?? false)
	return (
		<Screen header={<DetailHeader title={t("settings.title")} />}>
			<Card>
				<LanguageChoices showLabel />
				<Choices
					label={t("settings.theme")}
					showLabel
					options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
					chosen={chosenTheme}
					onChoose={(theme) => changeSettings({ theme })}
				/>
				<TextSizeSlider />
			</Card>
			<BannersHint />
			<RowsCard>
				<ListRow
					icon="keypad-outline"
					title={t("passcode.change")}
					onPress={() => navigation.navigate("ChangePasscode")}
				/>
				<ListRow
					icon="phone-portrait-outline"
					title={t("devices.title")}
					onPress={() => navigation.navigate("Devices")}
				/>
				<ListRow
					icon="bug-outline"
					title={t("errorLog.title")}
					onPress={() => navigation.navigate("ErrorLog")}
				/>
			</RowsCard>
			<BiometricsSwitch
				isOn={usesBiometrics}
				onChange={(biometricEnabled) => void changePasscode({ biometricEnabled })}
			/>
			<SignOutButton reach="here" />
		</Screen>
	)
}
