CREATE TABLE `cities` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`region` text
);
--> statement-breakpoint
CREATE TABLE `city_areas` (
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`name` text,
	`region` text,
	`city_id` text,
	FOREIGN KEY (`city_id`) REFERENCES `cities`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `health_cursors` (
	`feed` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_records` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`feed` text NOT NULL,
	`record_id` text NOT NULL,
	`record_json` text NOT NULL,
	`saved_by_this_app` integer NOT NULL,
	`arrived_ms` integer NOT NULL,
	`route_due_ms` integer,
	`route_withheld` integer NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `health_records_by_route_due` ON `health_records` (`feed`,`route_due_ms`);--> statement-breakpoint
CREATE TABLE `fixes` (
	`recording_id` text NOT NULL,
	`time_ms` integer NOT NULL,
	`lap` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`alt_m` real,
	`accuracy_m` real NOT NULL,
	PRIMARY KEY(`recording_id`, `time_ms`),
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`state` text NOT NULL,
	`start_ms` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`pauses_json` text NOT NULL,
	`stopped_ms` integer,
	`last_seen_ms` integer NOT NULL,
	`interrupted` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`start_lat` real NOT NULL,
	`start_lon` real NOT NULL,
	`end_lat` real NOT NULL,
	`end_lon` real NOT NULL,
	`outline` blob NOT NULL,
	`splits_json` text NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`points` blob NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `veiled_outlines` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`veil_key` text NOT NULL,
	`outline` blob,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`source_id` text NOT NULL,
	`source_app` text NOT NULL,
	`origin` text NOT NULL,
	`type` text NOT NULL,
	`type_chosen` integer DEFAULT false NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`active_seconds` integer NOT NULL,
	`distance_m` real,
	`distance_stated` integer NOT NULL,
	`energy_kcal` real,
	`climb_m` real,
	`has_route` integer NOT NULL,
	`is_virtual` integer NOT NULL,
	`hidden` integer NOT NULL,
	`city_id` text,
	`duplicate_of` text
);
--> statement-breakpoint
CREATE INDEX `workouts_by_date` ON `workouts` (`local_date`);--> statement-breakpoint
CREATE INDEX `workouts_by_start` ON `workouts` (`start_ms`);--> statement-breakpoint
CREATE INDEX `workouts_by_distance` ON `workouts` (`type`,`distance_m`);--> statement-breakpoint
CREATE INDEX `workouts_by_origin` ON `workouts` (`origin`);--> statement-breakpoint
CREATE TABLE `shown_places` (
	`lat` real NOT NULL,
	`lon` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `veil_secret` (
	`secret` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` integer NOT NULL
);
