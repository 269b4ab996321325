import helmet from "@fastify/helmet"
import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"

/** The build puts a hash of the content in such a name, so the file never changes. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/

/** Serves the web build, under a policy that lets it contact this server alone. */
export async function serveWebApp(server: FastifyInstance, { root }: { root: string }): Promise<void> {
	await server.register(helmet, {
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				defaultSrc: ["'self'"],
				// React Native for Web writes its styles into the page.
				styleSrc: ["'self'", "'unsafe-inline'"],
				imgSrc: ["'self'", "data:"],
				baseUri: ["'none'"],
				formAction: ["'self'"],
				frameAncestors: ["'none'"],
			},
		},
	})
	await server.register(fastifyStatic, {
		root,
		cacheControl: false,
		// The page and the service worker tell of a new release, so a browser or proxy must ask each time.
		setHeaders: (response, path) =>
			response.setHeader(
				"cache-control",
				HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
			),
	})
}
