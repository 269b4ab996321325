import { randomUUID } from "node:crypto"
import { setImmediate } from "node:timers/promises"
import { openSession } from "../../../../server/school/accounts/sessions"
import type { SampleSchool } from "../../../../server/testing/sampleSchool"
import { SchoolEngine } from "../../schoolEngine"

export const FATES = ["arrives", "lost", "answerLost", "repeated", "serverError", "loginPage"] as const

const never = () => new Promise(() => undefined)

/** Phones, a network and a clock around the real server. Nothing moves unless the test moves it. */
export class Simulation {
	/** Requests and answers on their way. Each is moved by calling it with a fate. */
	inFlight = []
	timers = new Set()

	constructor(readonly world: SampleSchool) {}

	get time() {
		return this.world.school.clock()
	}

	/** Lets the phones do all that needs no network. */
	settle() {
		return setImmediate()
	}

	transport = ({ method, path, body, token }) =>
		new Promise((resolve, reject) => {
			const payload = body && JSON.parse(JSON.stringify(body))
			const reachServer = () => this.world.clientFor(token)[method.toLowerCase()](path, payload)
			this.inFlight.push(async (fate) => {
				if (fate === "lost") return reject(new Error("No answer"))
				if (fate === "serverError") return resolve({ status: 503, body: { code: "internal", message: "" } })
				if (fate === "loginPage") return resolve({ status: 200, body: "<html>Wi-Fi</html>" })
				if (fate === "repeated") this.inFlight.push(reachServer)
				const answer = await reachServer()
				this.inFlight.push(() => (fate === "answerLost" ? reject(new Error("No answer")) : resolve(answer)))
			})
		})

	async move(index = 0, fate = "arrives") {
		await this.settle()
		await this.inFlight.splice(index % this.inFlight.length, 1)[0]?.(fate)
		await this.settle()
	}

	/** Gives everything in flight, and all that follows from it, one fate. */
	async flush(fate = "arrives") {
		await this.settle()
		while (this.inFlight.length > 0) await this.move(0, fate)
	}

	async wait(ms: number) {
		this.world.advance(ms)
		for (const timer of [...this.timers]) if (timer.at <= this.time && this.timers.delete(timer)) timer.work()
		await this.settle()
	}

	/** A phone that is signed in and has synced once. */
	async phone(username: string, skew = 0) {
		const phone = new SimulatedPhone(this, this.world.user(username).id, skew)
		phone.launch()
		await phone.signIn()
		await this.flush()
		return phone
	}
}

class SimulatedPhone {
	disk = new Map<string, string>()
	capacity = Infinity
	/** The app is killed before the storage call after this many. */
	callsLeft = Infinity
	deviceId = randomUUID()
	token = null
	errors = []
	engine: SchoolEngine
	life = { isOver: false }

	constructor(
		readonly simulation: Simulation,
		readonly userId: string,
		public skew: number,
	) {}

	get used() {
		return [...this.disk.values()].reduce((sum, value) => sum + value.length, 0)
	}

	/** Starts the app afresh on the same disk. Whatever the last run was doing never goes on. */
	launch() {
		const { simulation, disk } = this
		this.life.isOver = true
		const life = (this.life = { isOver: false })
		this.callsLeft = Infinity
		const storageCall =
			(work) =>
			async (...input) => {
				life.isOver ||= this.callsLeft-- === 0
				return life.isOver ? never() : work(...input)
			}
		const ports = {
			storage: {
				getAllKeys: storageCall(() => [...disk.keys()]),
				multiGet: storageCall((keys) => keys.map((key) => [key, disk.get(key)])),
				removeItem: storageCall((key) => void disk.delete(key)),
				setItem: storageCall((key, value) => {
					if (
						this.capacity < Infinity &&
						this.used - (disk.get(key)?.length ?? 0) + value.length > this.capacity
					)
						throw new Error("Full")
					disk.set(key, value)
				}),
			},
			transport: (call) => (life.isOver ? never() : simulation.transport(call)),
			clock: () => simulation.time + this.skew,
			newId: randomUUID,
			logError: (error) => void (error.message === "Full" || this.errors.push(error)),
			after(delay, work) {
				const timer = { at: simulation.time + delay, work }
				simulation.timers.add(timer)
				return () => simulation.timers.delete(timer)
			},
		}
		this.engine = new SchoolEngine(this.userId, ports, () => undefined)
		Object.assign(this.engine.connection, { token: this.token, deviceId: this.deviceId })
		void this.engine.sync()
	}

	/** Makes the server forget this phone's token, and returns the one that replaces it. */
	async expire() {
		const { school } = this.simulation.world
		return (
			await school.write(() =>
				openSession(school, { userId: this.userId, name: "Phone", platform: "ios" }, this.deviceId),
			)
		).token
	}

	async signIn() {
		this.engine.connection.token = this.token = await this.expire()
		void this.engine.sync()
	}
}
