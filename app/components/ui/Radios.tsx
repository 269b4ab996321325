import type { ReactElement } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import type { ColorName } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Tappable } from "./Tappable"

export interface OneOf<Value> {
	options: readonly { value: Value; label: string }[]
	chosen: Value | undefined
	onChoose: (value: Value) => void
}

interface RadiosProps<Value> extends OneOf<Value> {
	look: (isChosen: boolean) => { style: StyleProp<ViewStyle>; color: ColorName }
	/** Hears how far from its parent's left edge the tapped one begins. */
	onTapAt?: (left: number) => void
}

/** The buttons of a radio group, which the parent lays out and names. */
export function Radios<Value extends string | number>({
	options,
	chosen,
	onChoose,
	look,
	onTapAt,
}: RadiosProps<Value>): ReactElement[] {
	return options.map(({ value, label }) => {
		const { style, color } = look(value === chosen)
		return (
			<Tappable
				key={value}
				role="radio"
				aria-checked={value === chosen}
				onPress={({ currentTarget }) => {
					onTapAt?.(currentTarget.offsetLeft)
					onChoose(value)
				}}
				style={style}
			>
				<AppText size="small" bold centered color={color}>
					{label}
				</AppText>
			</Tappable>
		)
	})
}
