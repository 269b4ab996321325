import { sampleSchool } from "../../../../server/testing/eachTest"
import { editMark, saveLog } from "../../school/logs/logBook"
import { Simulation } from "./simulation"

/** t.math's phone during their first lesson of the sample school's day. */
export async function phoneInClass(skew = 0) {
	const world = await sampleSchool()
	const simulation = new Simulation(world)
	const phone = await simulation.phone("t.math", skew)
	const lessonOn = (date) => phone.engine.cache.get("day", date).lessons[0]
	const today = lessonOn("2027-01-18")
	const observer = await world.as("t.math")

	const mark = (device, username, change, lesson = today) =>
		editMark(device.engine, lesson, world.user(username).id, change)
	const grade = (device, username, value, lesson = today) => mark(device, username, { grade: value }, lesson)
	const save = (device, lesson = today) =>
		saveLog(
			device.engine,
			lesson,
			["s0701", "s0702"].map((name) => ({ studentId: world.user(name).id, displayName: name })),
		)
	const logOnServer = async (lesson = today) => (await observer.get(`/lessons/${lesson.id}/log`)).body
	return {
		world,
		simulation,
		phone,
		observer,
		today,
		lessonOn,
		mark,
		grade,
		save,
		logOnServer,
		gradeAndSave: (device, value, lesson = today) =>
			grade(device, "s0701", value, lesson).then(() => save(device, lesson)),
		onServer: async (lesson = today) => (await logOnServer(lesson)).entries.map((entry) => entry.grade),
		states: () => phone.engine.outbox.items().map((item) => item.state),
		async sync(...devices) {
			await simulation.flush()
			for (const device of devices) void device.engine.sync()
			await simulation.flush()
		},
	}
}
