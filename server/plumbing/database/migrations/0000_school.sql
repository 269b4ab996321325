CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`installation_id` text,
	`name` text NOT NULL,
	`platform` text NOT NULL,
	`token_hash` text NOT NULL,
	`last_seen_at` integer NOT NULL,
	`revoked` integer DEFAULT false NOT NULL,
	`push_token` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_tokenHash_unique` ON `devices` (`token_hash`);--> statement-breakpoint
CREATE INDEX `devices_by_user` ON `devices` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`no` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`username` text NOT NULL,
	`role` text NOT NULL,
	`display_name` text NOT NULL,
	`locale` text NOT NULL,
	`password_hash` text NOT NULL,
	`active_until` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_id_unique` ON `users` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_username_unique` ON `users` (`username`);--> statement-breakpoint
CREATE TABLE `announcements` (
	`no` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`author_id` text,
	`class_group_id` text,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`published_at` integer NOT NULL,
	`applied_edits` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `announcements_id_unique` ON `announcements` (`id`);--> statement-breakpoint
CREATE INDEX `announcements_by_class` ON `announcements` (`class_group_id`);--> statement-breakpoint
CREATE TABLE `finals` (
	`id` text NOT NULL,
	`student_id` text NOT NULL,
	`year` integer NOT NULL,
	`term` text NOT NULL,
	`subject_id` text NOT NULL,
	`grade` integer NOT NULL,
	PRIMARY KEY(`student_id`, `year`, `term`, `subject_id`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`lesson_no` integer NOT NULL,
	`student_no` integer NOT NULL,
	`date` text NOT NULL,
	`week` integer NOT NULL,
	`subject_no` integer NOT NULL,
	`attendance` text NOT NULL,
	`grade` integer,
	`comment` text,
	`edited_at` integer,
	PRIMARY KEY(`lesson_no`, `student_no`),
	FOREIGN KEY (`lesson_no`) REFERENCES `lessons`(`no`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_no`) REFERENCES `users`(`no`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_no`) REFERENCES `subjects`(`no`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `grades_by_student` ON `entries` (`week`,`student_no`,`date`,`lesson_no`,`subject_no`,`grade`,`comment`) WHERE grade is not null;--> statement-breakpoint
CREATE TABLE `entry_history` (
	`save_no` integer NOT NULL,
	`student_no` integer NOT NULL,
	`attendance` text NOT NULL,
	`grade` integer,
	`edited_at` integer,
	PRIMARY KEY(`save_no`, `student_no`),
	FOREIGN KEY (`save_no`) REFERENCES `saves`(`no`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`student_no`) REFERENCES `users`(`no`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `handovers` (
	`lesson_no` integer NOT NULL,
	`teacher_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`ended_at` integer NOT NULL,
	FOREIGN KEY (`lesson_no`) REFERENCES `lessons`(`no`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`teacher_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `handovers_by_lesson` ON `handovers` (`lesson_no`);--> statement-breakpoint
CREATE TABLE `lessons` (
	`no` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`class_group_id` text NOT NULL,
	`group` text,
	`date` text NOT NULL,
	`period` integer NOT NULL,
	`subject_id` text NOT NULL,
	`teacher_id` text NOT NULL,
	`room` text NOT NULL,
	`planned_subject_id` text,
	`planned_teacher_id` text,
	`planned_room` text,
	`cancelled_at` integer,
	`retired` integer DEFAULT false NOT NULL,
	`added_in_free_period` integer DEFAULT false NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`log_status` text DEFAULT 'incomplete' NOT NULL,
	`topic` text,
	`topic_edited_at` integer,
	`homework` text,
	`homework_edited_at` integer,
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`teacher_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`planned_subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`planned_teacher_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lessons_id_unique` ON `lessons` (`id`);--> statement-breakpoint
CREATE INDEX `lessons_by_class` ON `lessons` (`class_group_id`,`date`);--> statement-breakpoint
CREATE INDEX `lessons_by_teacher` ON `lessons` (`teacher_id`,`date`);--> statement-breakpoint
CREATE TABLE `saves` (
	`no` integer PRIMARY KEY NOT NULL,
	`lesson_no` integer NOT NULL,
	`client_id` text NOT NULL,
	`device_id` text NOT NULL,
	`arrived_at` integer NOT NULL,
	`version` integer NOT NULL,
	FOREIGN KEY (`lesson_no`) REFERENCES `lessons`(`no`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `saves_by_lesson` ON `saves` (`lesson_no`);--> statement-breakpoint
CREATE TABLE `messages` (
	`seq` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`thread_id` text NOT NULL,
	`author_id` text,
	`body` text NOT NULL,
	`sent_at` integer NOT NULL,
	`client_id` text NOT NULL,
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `messages_by_thread` ON `messages` (`thread_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `messages_threadId_clientId_unique` ON `messages` (`thread_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `thread_members` (
	`thread_id` text NOT NULL,
	`user_id` text NOT NULL,
	`read_up_to` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`thread_id`, `user_id`),
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `threads_by_user` ON `thread_members` (`user_id`);--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`subject` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feed_marks` (
	`user_id` text PRIMARY KEY NOT NULL,
	`read_up_to` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`no` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`scope` text NOT NULL,
	`group` text,
	`type` text NOT NULL,
	`target_id` text NOT NULL,
	`news` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_by_scope` ON `notifications` (`scope`);--> statement-breakpoint
CREATE INDEX `notifications_by_type` ON `notifications` (`scope`,`type`);--> statement-breakpoint
CREATE TABLE `bells` (
	`shift` integer NOT NULL,
	`period` integer NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	PRIMARY KEY(`shift`, `period`)
);
--> statement-breakpoint
CREATE TABLE `class_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL,
	`name` text NOT NULL,
	`shift` integer NOT NULL,
	`homeroom_id` text,
	FOREIGN KEY (`homeroom_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `class_groups_by_homeroom` ON `class_groups` (`homeroom_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `class_groups_year_name_unique` ON `class_groups` (`year`,`name`);--> statement-breakpoint
CREATE TABLE `days_off` (
	`date` text NOT NULL,
	`class_group_id` text,
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `enrolments` (
	`student_id` text NOT NULL,
	`class_group_id` text NOT NULL,
	`groups` text NOT NULL,
	`from` text NOT NULL,
	`until` text,
	PRIMARY KEY(`student_id`, `from`),
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `enrolments_by_class` ON `enrolments` (`class_group_id`);--> statement-breakpoint
CREATE TABLE `quarters` (
	`year` integer NOT NULL,
	`term` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	PRIMARY KEY(`year`, `term`)
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`no` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `subjects_id_unique` ON `subjects` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `subjects_name_unique` ON `subjects` (`name`);--> statement-breakpoint
CREATE TABLE `timetable_slots` (
	`class_group_id` text NOT NULL,
	`from` text NOT NULL,
	`weekday` integer NOT NULL,
	`period` integer NOT NULL,
	`group` text,
	`subject_id` text NOT NULL,
	`teacher_id` text NOT NULL,
	`room` text NOT NULL,
	FOREIGN KEY (`class_group_id`) REFERENCES `class_groups`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`teacher_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `timetable_by_class` ON `timetable_slots` (`class_group_id`,`from`);--> statement-breakpoint
CREATE INDEX `timetable_by_teacher` ON `timetable_slots` (`teacher_id`);--> statement-breakpoint
CREATE TABLE `changes` (
	`scope` text NOT NULL,
	`key` text NOT NULL,
	`seq` integer NOT NULL,
	PRIMARY KEY(`scope`, `key`)
);
--> statement-breakpoint
CREATE INDEX `changes_by_scope` ON `changes` (`scope`,`seq`) WHERE not (key glob 'grades:*');--> statement-breakpoint
CREATE INDEX `changes_by_seq` ON `changes` (`seq`);--> statement-breakpoint
CREATE TABLE `sync_epoch` (
	`epoch` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`student_id` text NOT NULL,
	`title` text NOT NULL,
	`amount_tiyin` integer NOT NULL,
	`due_date` text NOT NULL,
	`withdrawn` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_number_unique` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoices_by_student` ON `invoices` (`student_id`);--> statement-breakpoint
CREATE TABLE `payments` (
	`no` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`order_id` text NOT NULL,
	`invoice_id` text NOT NULL,
	`provider` text NOT NULL,
	`provider_txn_id` text,
	`provider_time` integer,
	`amount_tiyin` integer NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	`reserved_at` integer,
	`paid_at` integer,
	`cancelled_at` integer,
	`cancel_reason` integer,
	`refund_due` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payments_id_unique` ON `payments` (`id`);--> statement-breakpoint
CREATE INDEX `payments_by_invoice` ON `payments` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `payments_by_status` ON `payments` (`status`);--> statement-breakpoint
CREATE UNIQUE INDEX `one_payment_holds_an_invoice` ON `payments` (`invoice_id`) WHERE status in ('pending', 'paid');--> statement-breakpoint
CREATE UNIQUE INDEX `payments_provider_providerTxnId_unique` ON `payments` (`provider`,`provider_txn_id`);