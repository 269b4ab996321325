/* React Native's defaults. Any style outranks what is in `:where`. */

:where(.box) {
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-content: flex-start;
	align-items: stretch;
	box-sizing: border-box;
	min-width: 0;
	min-height: 0;
	border: 0 solid;
}

:where(button.box) {
	margin: 0;
	padding: 0;
	background: none;
	touch-action: manipulation;
}

:where(button.box:enabled) {
	cursor: pointer;
}

:where(button.box:enabled:active) {
	opacity: 0.7;
}

:where(.span) {
	box-sizing: border-box;
	margin: 0;
	border: 0 solid;
	font-weight: normal;
	text-align: start;
	white-space: pre-wrap;
	overflow-wrap: break-word;
}

:where(.span > *) {
	color: inherit;
	white-space: inherit;
}

:where(.line, .lines) {
	max-width: 100%;
	overflow: hidden;
	text-overflow: ellipsis;
}

:where(.line) {
	white-space: nowrap;
}

:where(.lines) {
	display: -webkit-box;
	-webkit-box-orient: vertical;
}
