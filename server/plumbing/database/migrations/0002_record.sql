CREATE TABLE `set_aside_plans` (
	`lesson_no` integer NOT NULL,
	`subject_id` text NOT NULL,
	`topic` text,
	`topic_edited_at` integer,
	`homework` text,
	`homework_edited_at` integer,
	PRIMARY KEY(`lesson_no`, `subject_id`),
	FOREIGN KEY (`lesson_no`) REFERENCES `lessons`(`no`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
ALTER TABLE `entries` ADD `is_absence_overruled` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `grade_edited_at` integer;--> statement-breakpoint
ALTER TABLE `entries` ADD `comment_edited_at` integer;--> statement-breakpoint
ALTER TABLE `entries` ADD `attendance_save_no` integer;--> statement-breakpoint
ALTER TABLE `entries` ADD `grade_save_no` integer;--> statement-breakpoint
ALTER TABLE `entries` ADD `comment_save_no` integer;--> statement-breakpoint
ALTER TABLE `entries` ADD `is_off_roster` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `entries_off_roster` ON `entries` (`student_no`,`date`) WHERE is_off_roster;--> statement-breakpoint
ALTER TABLE `lessons` ADD `topic_save_no` integer;--> statement-breakpoint
ALTER TABLE `lessons` ADD `homework_save_no` integer;--> statement-breakpoint
ALTER TABLE `lessons` ADD `conflicts` text;--> statement-breakpoint
ALTER TABLE `saves` ADD `is_from_former_teacher` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `saves` ADD `is_resent` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `saves` ADD `left_out` text;--> statement-breakpoint
CREATE INDEX `notifications_by_target` ON `notifications` (`target_id`,`scope`,`type`);