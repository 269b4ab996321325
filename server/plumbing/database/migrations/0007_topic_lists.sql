CREATE TABLE `topic_lists` (
	`class_group_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`group` text NOT NULL,
	`version` integer NOT NULL,
	`since` text NOT NULL,
	`lines` text NOT NULL,
	PRIMARY KEY(`class_group_id`, `subject_id`, `group`),
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action
);
