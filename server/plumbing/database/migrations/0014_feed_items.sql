-- Release 0.1.0 added an item for each change of a lesson, and never looked at one again. A feed keeps the last.
DELETE FROM notifications WHERE type IN ('homework', 'substitution') AND EXISTS (
	SELECT 1 FROM notifications later INDEXED BY notifications_by_target
	WHERE later.target_id = notifications.target_id AND later.scope = notifications.scope
		AND later.type = notifications.type AND later.no > notifications.no
);
--> statement-breakpoint
-- Homework that was cleared, or whose lesson was cancelled or became another subject.
DELETE FROM notifications WHERE type = 'homework' AND EXISTS (
	SELECT 1 FROM lessons l WHERE l.id = target_id AND (coalesce(l.homework, '') = '' OR l.cancelled_at IS NOT NULL)
);
--> statement-breakpoint
UPDATE notifications SET news = json_set(news, '$.subjectName', s.name)
FROM lessons l JOIN subjects s ON s.id = l.subject_id
WHERE l.id = target_id AND news ->> 'subjectName' <> s.name;
--> statement-breakpoint
UPDATE notifications SET news = json_patch(news, json_object(
	'cancelled', json(iif(l.cancelled_at IS NULL, 'false', 'true')),
	'change', iif(l.cancelled_at IS NULL AND l.planned_teacher_id IS NULL, 'asPlanned', NULL)
))
FROM lessons l WHERE l.id = target_id AND type = 'substitution';
--> statement-breakpoint
UPDATE notifications SET news = json_set(news, '$.closed', 'paid')
WHERE type = 'invoice' AND target_id IN (SELECT invoice_id FROM payments WHERE status = 'paid');
--> statement-breakpoint
-- Phones fetch their feeds again. A new database has nobody to tell.
INSERT OR REPLACE INTO changes (scope, key, seq)
SELECT 'school', 'feed:*', seq + 1 FROM changes ORDER BY seq DESC LIMIT 1;
