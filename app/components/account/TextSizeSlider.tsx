import Slider from "@react-native-community/slider"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { TARGET } from "../../helpers/theme"
import { usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { changeSettings, TEXT_PERCENT, useSettings } from "../../stores/settings"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Flex"
import { IconButton } from "../ui/IconButton"

const { least, most, step } = TEXT_PERCENT

function setPercent(percent: number): void {
	changeSettings({ textScale: Math.min(most, Math.max(least, percent)) / 100 })
}

export function TextSizeSlider(): ReactElement {
	const { t } = useWords()
	const { brand, edge } = usePalette()
	const percent = Math.round(100 * useSettings((settings) => settings.textScale))
	return (
		<Column>
			<AppText bold>
				{t("settings.textSize")}: {percent}%
			</AppText>
			<Row>
				<IconButton
					icon="remove-circle-outline"
					label={t("settings.smaller")}
					onPress={() => setPercent(percent - step)}
				/>
				<Slider
					aria-label={t("settings.textSize")}
					aria-valuenow={percent}
					value={percent}
					minimumValue={least}
					maximumValue={most}
					step={step}
					onSlidingComplete={setPercent}
					minimumTrackTintColor={brand}
					maximumTrackTintColor={edge}
					thumbTintColor={brand}
					style={styles.slider}
				/>
				<IconButton
					icon="add-circle-outline"
					label={t("settings.larger")}
					onPress={() => setPercent(percent + step)}
				/>
			</Row>
		</Column>
	)
}

const styles = StyleSheet.create({
	slider: { flex: 1, height: TARGET },
})
