CREATE TABLE `former_shifts` (
	`class_group_id` text NOT NULL,
	`until` text NOT NULL,
	`shift` integer NOT NULL,
	PRIMARY KEY(`class_group_id`, `until`),
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `merged_subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`into_id` text NOT NULL,
	FOREIGN KEY (`into_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `renames` (
	`kind` text NOT NULL,
	`year` integer NOT NULL,
	`old` text NOT NULL,
	`new` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `__new_bells` (
	`shift` integer NOT NULL,
	`period` integer NOT NULL,
	`from` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	PRIMARY KEY(`shift`, `period`, `from`)
);
--> statement-breakpoint
INSERT INTO `__new_bells`("shift", "period", "from", "start", "end") SELECT "shift", "period", '', "start", "end" FROM `bells`;--> statement-breakpoint
DROP TABLE `bells`;--> statement-breakpoint
ALTER TABLE `__new_bells` RENAME TO `bells`;--> statement-breakpoint
ALTER TABLE `lessons` ADD `start` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `lessons` ADD `end` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `lessons` ADD `stays_cancelled` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE lessons SET start = b.start, "end" = b."end" FROM class_groups c JOIN bells b ON b.shift = c.shift
WHERE c.id = lessons.class_group_id AND b.period = lessons.period;
--> statement-breakpoint
-- The feed is the only trace of a substitution that cancelled a lesson before its day or slot went.
UPDATE lessons SET stays_cancelled = true WHERE retired AND (
	SELECT news ->> 'cancelled' FROM notifications WHERE target_id = lessons.id AND type = 'substitution' ORDER BY no DESC
);
