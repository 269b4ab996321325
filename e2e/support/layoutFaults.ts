/** Runs in the page. Lists clipped and overlapping text, words broken in two, sideways scroll and small targets. */
export function layoutFaults(): string[] {
	const faults = []
	const root = document.querySelector("[role=dialog]") ?? document.body
	const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true], svg")
	const boxes = []

	const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
	for (let node = walker.nextNode(); node; node = walker.nextNode()) {
		const text = node.textContent.trim()
		// A one-line preview is cut on purpose.
		if (
			!text ||
			!isShown(node.parentElement) ||
			getComputedStyle(node.parentElement).textOverflow === "ellipsis"
		)
			continue
		const range = document.createRange()
		for (const word of node.textContent.matchAll(/[^\s\-–—/]+/g)) {
			range.setStart(node, word.index)
			range.setEnd(node, word.index + word[0].length)
			const rects = [...range.getClientRects()].filter((rect) => rect.width > 0)
			if (rects.length > 1) faults.push(`broken word: ${word[0]}`)
			const [rect] = rects
			if (!rect) continue
			// A table's columns slide under its fixed ones.
			const strip = node.parentElement.closest("[data-testid=sideways]")?.getBoundingClientRect()
			if (strip && (rect.left < strip.left || rect.right > strip.right)) continue
			if (rect.left < -1 || rect.right > innerWidth + 1) faults.push(`off screen: ${text}`)

			let scroller = node.parentElement
			for (
				;
				scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflowY);
				scroller = scroller.parentElement
			) {
				const frame = scroller.getBoundingClientRect()
				const clips = scroller === node.parentElement || getComputedStyle(scroller).overflow === "hidden"
				if (
					clips &&
					(rect.right > frame.right + 1 ||
						rect.left < frame.left - 1 ||
						rect.bottom > frame.bottom + 2 ||
						rect.top < frame.top - 2)
				)
					faults.push(`clipped: ${text}`)
			}
			boxes.push({ node, text, rect, scroller })
		}
	}

	for (const [index, one] of boxes.entries()) {
		for (const other of boxes.slice(index + 1)) {
			const across = Math.min(one.rect.right, other.rect.right) - Math.max(one.rect.left, other.rect.left)
			const down = Math.min(one.rect.bottom, other.rect.bottom) - Math.max(one.rect.top, other.rect.top)
			if (one.node !== other.node && one.scroller === other.scroller && across > 2 && down > 3)
				faults.push(`overlap: ${one.text} / ${other.text}`)
		}
	}

	for (const element of [document.documentElement, ...root.querySelectorAll("*")].filter(isShown)) {
		const scrolls =
			element === document.documentElement || /auto|scroll/.test(getComputedStyle(element).overflowY)
		if (scrolls && element.scrollWidth > element.clientWidth + 1)
			faults.push(`sideways scroll: ${element.textContent.slice(0, 30)}`)
		if (!element.matches("[role=button], [role=radio], [role=checkbox], [role=tab]")) continue
		const { width, height } = element.getBoundingClientRect()
		if (Math.min(width, height) < 43.5)
			faults.push(`small target: ${element.ariaLabel ?? element.textContent}`)
	}
	return [...new Set(faults)]
}
