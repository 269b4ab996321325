import helmet from "@fastify/helmet"
import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"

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
	await server.register(fastifyStatic, { root })
}
