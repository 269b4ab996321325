import { expect, test } from "vitest"
import { FairQueue } from "./fairQueue"

/** Queues jobs at once, each in the lane of its first letter. */
async function runAll(queue, names) {
	const started = []
	const outcomes = await Promise.allSettled(
		names.split(" ").map((name) => queue.run(name[0], async () => started.push(name))),
	)
	return { order: started.join(" "), refusals: outcomes.flatMap((one) => one.reason?.code ?? []) }
}

test("lanes take turns, and each serves its oldest and its newest in turn", async () => {
	const { order } = await runAll(new FairQueue({ atOnce: 1, room: 100 }), "a0 a1 a2 a3 a4 b1 b2 c1")
	expect(order).toBe("a0 a1 b1 c1 a4 b2 a2 a3")
})

test("a crowded lane is refused while another still finds room, and the room comes back", async () => {
	const queue = new FairQueue({ atOnce: 1, room: 4 })
	for (let round = 0; round < 2; round++)
		expect(await runAll(queue, "a0 a1 a2 a3 b1 b2 c1 d1")).toEqual({
			order: "a0 a1 b1 c1 a2",
			refusals: Array(3).fill("rate_limited"),
		})
})

test("a job that fails passes its turn on", async () => {
	const queue = new FairQueue({ atOnce: 1, room: 4 })
	const failing = queue.run("a", () => Promise.reject(new Error("broken")))
	const next = queue.run("a", async () => "done")
	await expect(failing).rejects.toThrow("broken")
	expect(await next).toBe("done")
})
