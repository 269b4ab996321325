import { use, useRef, type ReactElement, type ReactNode, type Ref } from "react"
import { Platform, TextInput, View, type TextInputProps } from "react-native"
import { RADIUS, SPACE } from "../../helpers/theme"
import { ReportFocus } from "../../hooks/ui/useFieldInView"
import { themedStyles, useFont, usePalette } from "../../hooks/ui/useTheme"
import { AppText, Hint } from "./AppText"
import { Row } from "./Flex"

interface FieldProps extends TextInputProps {
	label: string
	/** Shows the label as the placeholder, where a line above would take too much room. */
	labelInside?: boolean
	/** Sets a small label into the top edge, where it takes half a line and stays in view. */
	labelOnEdge?: boolean
	/** For a text of many lines. */
	isTall?: boolean
	value: string
	end?: ReactNode
	ref?: Ref<TextInput>
}

/** The count of characters appears from this share of the limit. */
const NEAR_LIMIT = 0.8

export function Field({ label, labelInside, labelOnEdge, isTall, end, ...input }: FieldProps): ReactElement {
	const styles = useStyles()
	const { fontFamily, fontSize } = useFont("body")
	const { value, maxLength } = input
	const frame = useRef<View>(null)
	const reportFocus = use(ReportFocus)
	return (
		<View ref={frame} collapsable={false} style={styles.field}>
			{!labelInside && (
				<AppText size={labelOnEdge ? "badge" : "small"} bold style={labelOnEdge && styles.onEdge}>
					{label}
				</AppText>
			)}
			<Row style={styles.box}>
				<TextInput
					aria-label={label}
					allowFontScaling={false}
					placeholder={labelInside ? label : undefined}
					placeholderTextColor={usePalette().inkSoft}
					{...input}
					onFocus={() => reportFocus(frame)}
					onBlur={() => reportFocus(null)}
					style={[styles.input, isTall && styles.tall, { fontFamily, fontSize }]}
				/>
				{end}
			</Row>
			{maxLength !== undefined && value.length >= maxLength * NEAR_LIMIT && (
				<Hint style={styles.count}>
					{value.length} / {maxLength}
				</Hint>
			)}
		</View>
	)
}

const useStyles = themedStyles((palette) => ({
	field: { gap: SPACE.hair },
	onEdge: {
		zIndex: 1,
		alignSelf: "flex-start",
		marginLeft: SPACE.snug,
		marginBottom: -SPACE.snug,
		paddingHorizontal: SPACE.hair,
		backgroundColor: palette.panel,
		pointerEvents: "none",
	},
	box: {
		borderRadius: RADIUS.chip,
		borderWidth: 1,
		borderColor: palette.edge,
		backgroundColor: palette.panel,
	},
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 46,
		maxHeight: 160,
		padding: SPACE.snug,
		borderRadius: RADIUS.chip,
		color: palette.ink,
		outlineColor: palette.brand,
		// A phone's field grows with its text by itself.
		...Platform.select<object>({ web: { fieldSizing: "content" } }),
	},
	tall: { minHeight: 160, maxHeight: 240, textAlignVertical: "top" },
	count: { textAlign: "right" },
}))
