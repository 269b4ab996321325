CREATE TABLE `nameplate` (
	`no` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text
);
