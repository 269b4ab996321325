import type { ReactElement } from "react"
import { Switch } from "react-native"
import { useHasBiometrics } from "../../hooks/ui/usePhoneFact"
import { usePalette } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { RowsCard } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

interface BiometricsSwitchProps {
	isOn: boolean
	onChange: (isOn: boolean) => void
}

export function BiometricsSwitch({ isOn, onChange }: BiometricsSwitchProps): ReactElement | null {
	const { t } = useWords()
	const palette = usePalette()
	if (!useHasBiometrics()) return null
	return (
		<RowsCard>
			<ListRow
				title={t("passcode.biometrics")}
				detail={t("passcode.biometricsHelp")}
				end={
					<Switch
						// A native control gets its props as they are, and knows no `aria-label`.
						accessibilityLabel={t("passcode.biometrics")}
						value={isOn}
						onValueChange={onChange}
						trackColor={{ true: palette.brand, false: palette.edge }}
						thumbColor={palette.panel}
					/>
				}
			/>
		</RowsCard>
	)
}
