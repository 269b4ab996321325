<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<meta name="theme-color" media="(prefers-color-scheme: light)" content="#ECF2FF" />
		<meta name="theme-color" media="(prefers-color-scheme: dark)" content="#111726" />
		<title>%WEB_TITLE%</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				background-color: #ecf2ff;
			}
			#root {
				display: flex;
			}
			@media (prefers-color-scheme: dark) {
				body {
					background-color: #111726;
				}
			}
			/* Pulling a list down must not reload the installed app, and so lock it. */
			@media (display-mode: standalone) {
				html,
				body {
					overscroll-behavior-y: none;
				}
			}
		</style>
	</head>
	<body>
		<noscript>
			<p lang="uz">Kundalik ochilishi uchun JavaScript’ni yoqing.</p>
			<p lang="ru">Чтобы открыть дневник, включите JavaScript.</p>
			<p lang="en">Turn on JavaScript to open the diary.</p>
		</noscript>
		<div id="root"></div>
	</body>
</html>
