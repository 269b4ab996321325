-- An entry's one stamp stood for all three of its fields. 946684800000 is the start of 2000, the earliest
-- stamp, and a value with none goes under the moment before it. The last save that changed a log wrote it all.
CREATE TEMP TABLE last_saves (lesson_no integer PRIMARY KEY, save_no integer);
--> statement-breakpoint
INSERT INTO last_saves SELECT lesson_no, max(no) FROM saves WHERE version > 0 GROUP BY lesson_no;
--> statement-breakpoint
UPDATE entries SET
	(edited_at, grade_edited_at, comment_edited_at) =
		(SELECT stamp, stamp, stamp FROM (SELECT coalesce(max(edited_at, 946684800000), 946684799999) stamp)),
	(attendance_save_no, grade_save_no, comment_save_no) =
		(SELECT save_no, save_no, save_no FROM last_saves WHERE lesson_no = entries.lesson_no)
WHERE edited_at IS NOT NULL OR attendance <> 'present' OR grade IS NOT NULL OR comment IS NOT NULL;
--> statement-breakpoint
UPDATE lessons SET
	topic_edited_at = coalesce(max(topic_edited_at, 946684800000), iif(topic IS NULL, NULL, 946684799999)),
	homework_edited_at = coalesce(max(homework_edited_at, 946684800000), iif(homework IS NULL, NULL, 946684799999)),
	(topic_save_no, homework_save_no) = (SELECT save_no, save_no FROM last_saves WHERE lesson_no = lessons.no)
WHERE version > 0;
--> statement-breakpoint
UPDATE entry_history SET edited_at = 946684800000 WHERE edited_at < 946684800000;
--> statement-breakpoint
-- A taught lesson has one subject, and every grade stays in the subject that it counts for.
CREATE TEMP TABLE strays AS
	SELECT l.no lesson_no, e.subject_no, count(e.grade) grades
	FROM lessons l JOIN subjects s ON s.id = l.subject_id JOIN entries e ON e.lesson_no = l.no AND e.subject_no <> s.no
	WHERE l.no IN (SELECT lesson_no FROM handovers)
	GROUP BY l.no, e.subject_no;
--> statement-breakpoint
-- A lesson with no grade in its own subject takes that of its grades.
UPDATE lessons SET subject_id = (
	SELECT s.id FROM strays JOIN subjects s ON s.no = subject_no WHERE lesson_no = lessons.no ORDER BY grades DESC
)
WHERE no IN (SELECT lesson_no FROM strays WHERE grades > 0) AND NOT EXISTS (
	SELECT 1 FROM entries e JOIN subjects s ON s.no = e.subject_no
	WHERE e.lesson_no = lessons.no AND s.id = lessons.subject_id AND e.grade IS NOT NULL
);
--> statement-breakpoint
-- Grades in a further subject move, with their history, to an extra lesson of that subject in the same period.
CREATE TEMP TABLE splits AS
	SELECT lesson_no, subject_no, s.id subject_id, (SELECT max(no) FROM lessons) + row_number() OVER () new_no
	FROM strays JOIN subjects s ON s.no = subject_no JOIN lessons l ON l.no = lesson_no
	WHERE grades > 0 AND s.id <> l.subject_id;
--> statement-breakpoint
INSERT INTO lessons (
	no, id, class_group_id, "group", date, period, subject_id, teacher_id, room, added_in_free_period, version, topic, topic_edited_at
)
	SELECT new_no, substr(l.id, 1, 24) || printf('%012x', new_no), class_group_id, "group", date, period, splits.subject_id,
		coalesce(
			(SELECT teacher_id FROM handovers h WHERE h.lesson_no = l.no AND h.subject_id = splits.subject_id ORDER BY ended_at DESC),
			teacher_id
		),
		room, true, version, topic, topic_edited_at
	FROM splits JOIN lessons l ON l.no = splits.lesson_no;
--> statement-breakpoint
CREATE TEMP TABLE moved AS
	SELECT lesson_no, student_no, new_no FROM entries JOIN splits USING (lesson_no, subject_no) WHERE grade IS NOT NULL;
--> statement-breakpoint
-- The copies of saves are numbered below all others, since the last save tells the latest arrival.
CREATE TEMP TABLE copied_saves AS
	SELECT saves.no old_no, new_no, row_number() OVER (ORDER BY saves.no) - count(*) OVER () - 1 copy_no
	FROM saves JOIN splits USING (lesson_no);
--> statement-breakpoint
INSERT INTO saves (no, lesson_no, client_id, device_id, arrived_at, version)
	SELECT copy_no, new_no, client_id, device_id, arrived_at, version FROM copied_saves JOIN saves ON no = old_no;
--> statement-breakpoint
UPDATE entry_history SET save_no = copy_no FROM copied_saves JOIN moved USING (new_no)
WHERE save_no = old_no AND entry_history.student_no = moved.student_no;
--> statement-breakpoint
UPDATE entries SET lesson_no = new_no FROM moved
WHERE entries.lesson_no = moved.lesson_no AND entries.student_no = moved.student_no;
--> statement-breakpoint
UPDATE entries SET subject_no = (SELECT s.no FROM lessons l JOIN subjects s ON s.id = l.subject_id WHERE l.no = lesson_no)
WHERE lesson_no IN (SELECT lesson_no FROM strays);
--> statement-breakpoint
UPDATE lessons SET planned_subject_id = NULL, planned_teacher_id = NULL, planned_room = NULL
WHERE (planned_subject_id, planned_teacher_id, planned_room) = (subject_id, teacher_id, room);
--> statement-breakpoint
-- A plan belongs to the subject that its lesson had when it was written.
INSERT INTO set_aside_plans
	SELECT no, planned_for, topic, topic_edited_at, homework, homework_edited_at
	FROM (
		SELECT *, (
			SELECT h.subject_id FROM handovers h
			WHERE h.lesson_no = l.no AND ended_at >= max(coalesce(topic_edited_at, 0), coalesce(homework_edited_at, 0))
			ORDER BY ended_at
		) planned_for
		FROM lessons l WHERE version > 0 AND NOT EXISTS (SELECT 1 FROM entries WHERE lesson_no = l.no)
	)
	WHERE planned_for <> subject_id;
--> statement-breakpoint
UPDATE lessons SET topic = NULL, topic_edited_at = NULL, homework = NULL, homework_edited_at = NULL, version = version + 1
WHERE no IN (SELECT lesson_no FROM set_aside_plans);
--> statement-breakpoint
-- A mark keeps its student in the lesson.
UPDATE entries SET is_off_roster = true
WHERE (attendance <> 'present' OR grade IS NOT NULL OR comment IS NOT NULL) AND NOT EXISTS (
	SELECT 1 FROM lessons l CROSS JOIN users u CROSS JOIN enrolments e
	WHERE l.no = entries.lesson_no AND u.no = entries.student_no AND e.student_id = u.id AND +e.class_group_id = l.class_group_id
		AND l.date BETWEEN e."from" AND coalesce(e.until, l.date)
		AND (l."group" IS NULL OR l."group" IN (SELECT value FROM json_each(e.groups)))
);
--> statement-breakpoint
DROP TABLE last_saves;
--> statement-breakpoint
DROP TABLE strays;
--> statement-breakpoint
DROP TABLE splits;
--> statement-breakpoint
DROP TABLE moved;
--> statement-breakpoint
DROP TABLE copied_saves;
