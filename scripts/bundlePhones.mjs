// Exports the Android and iOS bundles into app/dist, compiled by the phones' own bytecode compiler.
import { execSync } from "node:child_process"

const hasCompiler = process.platform !== "linux" || process.arch === "x64"

execSync(`npm run bundle -w app${hasCompiler ? "" : " -- --no-bytecode"}`, { stdio: "inherit" })
if (!hasCompiler)
	console.warn(
		`\nNOT CHECKED: whether Hermes accepts the bundles. React Native ships no hermesc for Linux on ${process.arch}, so they were exported as JavaScript. Run this on x86-64 or a Mac before a release.`,
	)
