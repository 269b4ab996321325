export { buildServer as setup } from "../../scripts/steps.mjs"
