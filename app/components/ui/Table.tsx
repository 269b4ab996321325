import {
	startTransition,
	useLayoutEffect,
	useMemo,
	useRef,
	useState,
	type ReactElement,
	type ReactNode,
} from "react"
import {
	Animated,
	Platform,
	ScrollView,
	useWindowDimensions,
	View,
	type NativeScrollEvent,
	type NativeSyntheticEvent,
} from "react-native"
import { SPACE, TARGET } from "../../helpers/theme"
import { themedStyles, useIsWide, useTextZoom } from "../../hooks/ui/useTheme"
import { useWords } from "../../hooks/ui/useWords"
import { IconButton } from "./IconButton"
import { Box, type BoxProps } from "./primitives"

export interface TableColumn<Item> {
	key: string
	header: ReactNode
	cell: (item: Item) => ReactNode
	isHighlighted?: boolean
}

/** Stays in view while the others scroll. */
export interface FixedColumn<Item> extends TableColumn<Item> {
	width: number
}

/** A cell is drawn again only when its column or its item is another object. */
interface TableProps<Item> {
	label: string
	items: readonly Item[]
	keyOf: (item: Item) => string
	first: FixedColumn<Item>
	columns: readonly TableColumn<Item>[]
	last?: readonly FixedColumn<Item>[]
	/** The least width of a column that scrolls. They widen to fill the table. */
	columnWidth?: number
	/** Up to half of the next column shows, to say that there are more. */
	peeks?: boolean
	/** The column at the right edge as the table opens. */
	openAt?: number
	/** How many lines of small text a row has room for. */
	lines?: number
	/** Follows the last row. */
	footer?: ReactNode
}

/** A line of small text at the usual size. */
const LINE = 19.5
/** What is drawn moves on by this many rows or columns at a time. */
const STEP = 3
const SPARE = 2 * STEP

function rowHeight(lines: number, zoom: number): number {
	return Math.max(TARGET + 1, Math.ceil(LINE * lines * zoom) + SPACE.tight)
}

function indexesFrom(start: number, end: number, count: number): number[] {
	const from = Math.max(start, 0)
	return Array.from({ length: Math.min(end, count) - from }, (_, index) => from + index)
}

function follow(index: number): (held: number) => number {
	return (held) => (Math.abs(index - held) < STEP ? held : Math.round(index))
}

interface CellProps<Item> extends Pick<BoxProps, "style"> {
	column: TableColumn<Item>
	item: Item
}

function Cell<Item>({ column, item, style }: CellProps<Item>): ReactElement {
	return <Box style={style}>{column.cell(item)}</Box>
}

/**
 * Fills its parent, and keeps its header and outer columns in view.
 * Only what shows is drawn at first, and a margin around it just after.
 */
export function Table<Item>({
	label,
	items,
	keyOf,
	first,
	columns,
	last = [],
	columnWidth = TARGET,
	peeks = false,
	openAt = 0,
	lines = 2,
	footer,
}: TableProps<Item>): ReactElement {
	const { t } = useWords()
	const styles = useStyles()
	const screen = useWindowDimensions()
	const isWide = useIsWide()
	const [tableWidth, setTableWidth] = useState(screen.width)
	const zoom = useTextZoom()
	const height = rowHeight(lines, zoom)
	const room = tableWidth - [first, ...last].reduce((sum, column) => sum + column.width, 0)
	const firstWidth = first.width + (columns.length === 0 ? room : 0)
	const peek = peeks && columns.length * columnWidth > room ? 0.5 : 0
	const across = Math.max(1, Math.min(columns.length, Math.floor(room / columnWidth - peek / 2)))
	const width = Math.max(columnWidth, room / (across + peek))
	const stripWidth = width * columns.length

	const strip = useRef<ScrollView>(null)
	const [opening] = useState(() => ({ x: Math.max(0, openAt + 1 - across) * width, y: 0 }))
	const [scrolled] = useState(() => new Animated.Value(opening.x))
	const [leftmost, setLeftmost] = useState(Math.round(opening.x / width))
	const [topmost, setTopmost] = useState(0)
	// The web knows no `contentOffset`.
	useLayoutEffect(() => strip.current?.scrollTo({ ...opening, animated: false }), [opening])
	// A phone moves the header on its own thread. New nodes at each draw would be unhooked and hooked up in mid-scroll.
	const [headerShift] = useState(() => Animated.multiply(scrolled, -1))
	const onScrollAcross = useMemo(
		() =>
			Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
				useNativeDriver: Platform.OS !== "web",
				listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
					setLeftmost(follow(nativeEvent.contentOffset.x / width)),
			}),
		[scrolled, width],
	)
	const turn = (pages: number): void =>
		scrolled.stopAnimation((x) =>
			strip.current?.scrollTo({ x: (Math.round(x / width) + pages * across) * width }),
		)

	const [spare, setSpare] = useState(0)
	const scroller = useRef<ScrollView>(null)
	const [shownHeight, setShownHeight] = useState(0)
	useLayoutEffect(
		() => setShownHeight(scroller.current?.getNativeScrollRef()?.clientHeight || screen.height),
		[screen.height],
	)
	const down = Math.ceil(shownHeight / height)
	const cellStyle = [styles.cell, { height }]
	const rowsDrawn = indexesFrom(topmost - spare, topmost + down + spare, items.length)
	const columnsDrawn = indexesFrom(leftmost - spare, leftmost + across + spare, columns.length)
	const scrolling = columnsDrawn.flatMap((index) => columns[index] ?? [])
	const stripStyle = { width: stripWidth, paddingLeft: (columnsDrawn[0] ?? 0) * width }

	const heading = (column: TableColumn<Item>, ownWidth: number): ReactElement => (
		<Box
			key={column.key}
			style={[styles.heading, column.isHighlighted && styles.highlighted, { width: ownWidth }]}
		>
			{column.header}
		</Box>
	)
	const body = (column: TableColumn<Item>, ownWidth: number): ReactElement => (
		<Box
			key={column.key}
			style={[
				column.isHighlighted && styles.highlighted,
				{ width: ownWidth, paddingTop: (rowsDrawn[0] ?? 0) * height },
			]}
		>
			{rowsDrawn
				.map((index) => items[index] as Item)
				.map((item) => (
					<Cell key={keyOf(item)} column={column} item={item} style={cellStyle} />
				))}
		</Box>
	)

	return (
		<View
			role="group"
			aria-label={label}
			style={styles.table}
			onLayout={({ nativeEvent: { layout } }) => {
				// A covered screen may measure nothing.
				if (layout.width > 0) setTableWidth(layout.width)
				startTransition(() => setSpare(SPARE))
			}}
		>
			<Box style={[styles.header, { minHeight: rowHeight(2, zoom) }]}>
				<Box style={[styles.row, styles.first, { width: firstWidth }]}>
					<Box style={[styles.heading, styles.fill]}>{first.header}</Box>
					{isWide && across < columns.length && (
						// A mouse cannot swipe.
						<Box style={[styles.row, styles.turns]}>
							<IconButton icon="chevron-back" label={t("table.left")} onPress={() => turn(-1)} />
							<IconButton icon="chevron-forward" label={t("table.right")} onPress={() => turn(1)} />
						</Box>
					)}
				</Box>
				<Box testID="sideways" style={[styles.row, styles.fill, styles.clipped]}>
					<Animated.View style={[styles.row, stripStyle, { transform: [{ translateX: headerShift }] }]}>
						{scrolling.map((column) => heading(column, width))}
					</Animated.View>
				</Box>
				<Box style={[styles.row, styles.last]}>{last.map((column) => heading(column, column.width))}</Box>
			</Box>
			<ScrollView
				ref={scroller}
				tabIndex={0}
				scrollEventThrottle={16}
				onScroll={({ nativeEvent }) => setTopmost(follow(nativeEvent.contentOffset.y / height))}
			>
				<Box style={[styles.row, { height: items.length * height }]}>
					<Box style={[styles.row, styles.first]}>{body(first, firstWidth)}</Box>
					<Animated.ScrollView
						ref={strip}
						testID="sideways"
						horizontal
						tabIndex={columns.length > 0 ? 0 : -1}
						bounces={false}
						contentOffset={opening}
						scrollEventThrottle={1}
						onScroll={onScrollAcross}
						style={styles.fill}
					>
						<Box style={[styles.row, stripStyle]}>{scrolling.map((column) => body(column, width))}</Box>
					</Animated.ScrollView>
					<Box style={[styles.row, styles.last]}>{last.map((column) => body(column, column.width))}</Box>
				</Box>
				{topmost + down + spare >= items.length && footer}
			</ScrollView>
		</View>
	)
}

const useStyles = themedStyles((palette) => ({
	table: { flex: 1, backgroundColor: palette.panel },
	header: { flexDirection: "row", borderBottomWidth: 1, borderColor: palette.edge },
	row: { flexDirection: "row" },
	fill: { flex: 1, minWidth: 0 },
	clipped: { overflow: "hidden" },
	turns: { alignItems: "center" },
	first: { zIndex: 1, boxShadow: `1px 0 0 ${palette.hairline}` },
	last: { zIndex: 1, boxShadow: `-1px 0 0 ${palette.hairline}` },
	heading: { justifyContent: "center" },
	cell: { justifyContent: "center", borderBottomWidth: 1, borderColor: palette.hairline },
	highlighted: { backgroundColor: palette.canvas },
}))
