import { createHash } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { generateSW } from "workbox-build"

const LARGEST_FILE = 8 * 2 ** 20

/**
 * Writes `sw.js` into a web build. It keeps exactly the build's files and has no fallback page, so every other
 * address goes to the server. A new one waits until no tab runs the release before it.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function writeServiceWorker(folder) {
	const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter(
		(entry) => entry.isFile() && entry.name !== "sw.js",
	)
	/** @type {(url: string) => string} */
	const digestOf = (url) =>
		createHash("sha256")
			.update(readFileSync(join(folder, url)))
			.digest("base64")

	const { count, warnings } = await generateSW({
		swDest: join(folder, "sw.js"),
		globDirectory: folder,
		globPatterns: ["**/*"],
		globIgnores: [],
		maximumFileSizeToCacheInBytes: LARGEST_FILE,
		// A file of another release, or a proxy's error page, fails the install and leaves the last release in use.
		manifestTransforms: [
			(entries) => ({
				manifest: entries.map((entry) => ({ ...entry, integrity: `sha256-${digestOf(entry.url)}` })),
			}),
		],
		ignoreURLParametersMatching: [/.*/],
		importScripts: ["banner-taps.js"],
		clientsClaim: true,
		cleanupOutdatedCaches: true,
		inlineWorkboxRuntime: true,
		mode: "production",
		sourcemap: false,
	})
	if (warnings.length > 0 || count !== files.length)
		throw new Error([`The service worker keeps ${count} of ${files.length} files.`, ...warnings].join("\n"))
}
