CREATE TABLE "apple_ids" (
	"subject_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apple_nonces" (
	"nonce_hash" "bytea" PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"slot_hash" "bytea" PRIMARY KEY NOT NULL,
	"address_hash" "bytea" NOT NULL,
	"address_sealed" "bytea" NOT NULL,
	"user_id" uuid,
	"code_hash" "bytea" NOT NULL,
	"link_hash" "bytea" NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "codes_link_hash_unique" UNIQUE("link_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"revoked" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" "bytea",
	"email_sealed" "bytea",
	"email_is_relay" boolean DEFAULT false NOT NULL,
	"display_name" text,
	"search_name" "tsvector",
	"avatar_id" uuid,
	"privacy_trim_m" integer DEFAULT 200 NOT NULL,
	"mask_seed" uuid DEFAULT gen_random_uuid() NOT NULL,
	"auto_pause" boolean DEFAULT true NOT NULL,
	"follow_policy" text,
	"listed" boolean DEFAULT true NOT NULL,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"onboarded_at" timestamp(3) with time zone,
	"suspended_at" timestamp(3) with time zone,
	"deletion_requested_at" timestamp(3) with time zone,
	"present" boolean GENERATED ALWAYS AS (display_name is not null and suspended_at is null and deletion_requested_at is null) STORED NOT NULL,
	CONSTRAINT "users_email_hash_unique" UNIQUE("email_hash"),
	CONSTRAINT "users_avatar_id_unique" UNIQUE("avatar_id")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"overlay" "bytea",
	"thumbnail" "bytea",
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_books" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"tokens" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_budgets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"remaining" integer NOT NULL,
	"refills_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_ceilings" (
	"caller_hash" "bytea" PRIMARY KEY NOT NULL,
	"remaining" integer NOT NULL,
	"refills_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_dismissals" (
	"user_id" uuid NOT NULL,
	"dismissed_id" uuid NOT NULL,
	CONSTRAINT "contact_dismissals_user_id_dismissed_id_pk" PRIMARY KEY("user_id","dismissed_id")
);
--> statement-breakpoint
CREATE TABLE "identifiers" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"lookup_key" "bytea" NOT NULL,
	"value_sealed" "bytea" NOT NULL,
	"audience" text NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"remind_at" timestamp(3) with time zone,
	CONSTRAINT "identifiers_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "data_exports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text DEFAULT 'building' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"bytes" bigint DEFAULT 0 NOT NULL,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"worked_at" timestamp(3) with time zone,
	"named" uuid[] DEFAULT '{}' NOT NULL,
	"downloaded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "data_exports_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "deletion_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"deletion_id" uuid NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_errands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"deletion_id" uuid,
	"kind" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"first_try_at" timestamp(3) with time zone,
	"next_try_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"step" text,
	"last_error" text,
	"counts" jsonb,
	"erased_at" timestamp(3) with time zone,
	CONSTRAINT "deletions_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "fresh_sign_ins" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_position" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"applied" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cheers" (
	"run_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "cheers_run_id_user_id_pk" PRIMARY KEY("run_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"run_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"run_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reaction_counts" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"cheer_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follow_counts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"follower_count" integer NOT NULL,
	"following_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_quotas" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "mutes" (
	"muter_id" uuid NOT NULL,
	"muted_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "mutes_muter_id_muted_id_pk" PRIMARY KEY("muter_id","muted_id")
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"case_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"station_id" uuid,
	"run_id" uuid,
	"comment_id" uuid,
	"runner_id" uuid,
	"state" text NOT NULL,
	"since" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "one_target" CHECK (num_nonnulls(station_id, run_id, comment_id, runner_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inboxes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"read_through" timestamp(3) with time zone,
	"switched_off" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"run_id" uuid,
	"comment_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "notifications_user_id_created_at_id_pk" PRIMARY KEY("user_id","created_at","id"),
	CONSTRAINT "notifications_once" UNIQUE NULLS NOT DISTINCT("actor_id","user_id","kind","run_id","comment_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "deleted_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "run_details" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"elev_gain_m" integer,
	"avg_cadence_spm" integer,
	"avg_hr" integer,
	"max_hr" integer,
	"splits" json NOT NULL,
	"charts" json NOT NULL,
	"route_raw" text[] NOT NULL,
	"route_matched" text[] NOT NULL,
	"route_public" text[] NOT NULL,
	"true_ends" text[] NOT NULL,
	"track" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"station_id" uuid,
	"week_key" text,
	"credited_m" integer NOT NULL,
	"uncounted" text,
	"title" text NOT NULL,
	"visibility" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone NOT NULL,
	"moving_time_s" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"sketch" text[] DEFAULT '{}' NOT NULL,
	"masked_trim_m" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leaderboard_entries" (
	"station_id" uuid NOT NULL,
	"week_key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"distance_m" integer NOT NULL,
	"run_count" integer NOT NULL,
	"reached_at" timestamp(3) with time zone NOT NULL,
	"most_open" text NOT NULL,
	"least_open" text NOT NULL,
	CONSTRAINT "leaderboard_entries_station_id_week_key_user_id_pk" PRIMARY KEY("station_id","week_key","user_id")
);
--> statement-breakpoint
CREATE TABLE "station_weeks" (
	"station_id" uuid NOT NULL,
	"week_key" text NOT NULL,
	"total_distance_m" bigint NOT NULL,
	"runner_count" integer NOT NULL,
	CONSTRAINT "station_weeks_station_id_week_key_pk" PRIMARY KEY("station_id","week_key")
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"neighborhood" text,
	"timezone" text NOT NULL,
	"founder_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"total_distance_m" bigint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "apple_ids" ADD CONSTRAINT "apple_ids_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "address_books" ADD CONSTRAINT "address_books_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_budgets" ADD CONSTRAINT "contact_budgets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_dismissals" ADD CONSTRAINT "contact_dismissals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_dismissals" ADD CONSTRAINT "contact_dismissals_dismissed_id_users_id_fk" FOREIGN KEY ("dismissed_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identifiers" ADD CONSTRAINT "identifiers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "data_exports" ADD CONSTRAINT "data_exports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_actions" ADD CONSTRAINT "deletion_actions_deletion_id_deletions_id_fk" FOREIGN KEY ("deletion_id") REFERENCES "public"."deletions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_actions" ADD CONSTRAINT "deletion_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_errands" ADD CONSTRAINT "deletion_errands_deletion_id_deletions_id_fk" FOREIGN KEY ("deletion_id") REFERENCES "public"."deletions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletions" ADD CONSTRAINT "deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cheers" ADD CONSTRAINT "cheers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_comments" ADD CONSTRAINT "deleted_comments_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_comments" ADD CONSTRAINT "deleted_comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reaction_counts" ADD CONSTRAINT "reaction_counts_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_counts" ADD CONSTRAINT "follow_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_quotas" ADD CONSTRAINT "follow_quotas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_muter_id_users_id_fk" FOREIGN KEY ("muter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutes" ADD CONSTRAINT "mutes_muted_id_users_id_fk" FOREIGN KEY ("muted_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_runner_id_users_id_fk" FOREIGN KEY ("runner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_moderation_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."moderation_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inboxes" ADD CONSTRAINT "inboxes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_runs" ADD CONSTRAINT "deleted_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_details" ADD CONSTRAINT "run_details_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leaderboard_entries" ADD CONSTRAINT "leaderboard_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_weeks" ADD CONSTRAINT "station_weeks_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_founder_id_users_id_fk" FOREIGN KEY ("founder_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_ids_user_id_index" ON "apple_ids" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "codes_user_id_index" ON "codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_absent_index" ON "users" USING btree ("id") WHERE not present;--> statement-breakpoint
CREATE INDEX "users_search_name_index" ON "users" USING gin ("search_name") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "users_search_sample_index" ON "users" USING gin ("search_name") WITH (fastupdate=off) WHERE id < '10000000-0000-0000-0000-000000000000';--> statement-breakpoint
CREATE INDEX "cards_user_id_index" ON "cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cards_run_id_index" ON "cards" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "cards_state_index" ON "cards" USING btree ("state");--> statement-breakpoint
CREATE INDEX "contact_dismissals_dismissed_id_index" ON "contact_dismissals" USING btree ("dismissed_id");--> statement-breakpoint
CREATE INDEX "identifiers_lookup_key_index" ON "identifiers" USING btree ("lookup_key");--> statement-breakpoint
CREATE UNIQUE INDEX "identifiers_one_holder" ON "identifiers" USING btree ("lookup_key") WHERE kind <> 'signInEmail';--> statement-breakpoint
CREATE INDEX "identifiers_remind_at_index" ON "identifiers" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "deletion_actions_created_at_id_index" ON "deletion_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "deletion_actions_deletion_id_index" ON "deletion_actions" USING btree ("deletion_id");--> statement-breakpoint
CREATE INDEX "deletion_actions_moderator_id_index" ON "deletion_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "deletion_errands_deletion_id_index" ON "deletion_errands" USING btree ("deletion_id");--> statement-breakpoint
CREATE INDEX "deletions_due_at_index" ON "deletions" USING btree ("due_at") WHERE erased_at is null;--> statement-breakpoint
CREATE INDEX "deletions_erased_at_id_index" ON "deletions" USING btree ("erased_at","id");--> statement-breakpoint
CREATE INDEX "cheers_user_id_run_id_index" ON "cheers" USING btree ("user_id","run_id");--> statement-breakpoint
CREATE INDEX "comments_run_id_created_at_id_index" ON "comments" USING btree ("run_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_user_id_index" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deleted_comments_run_id_index" ON "deleted_comments" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "deleted_comments_user_id_index" ON "deleted_comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_state_created_at_follower_id_index" ON "follows" USING btree ("followee_id","state","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_follower_id_followee_id_state_index" ON "follows" USING btree ("follower_id","followee_id","state");--> statement-breakpoint
CREATE INDEX "mutes_muted_id_index" ON "mutes" USING btree ("muted_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_created_at_id_index" ON "moderation_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_actions_moderator_id_index" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_case_id_index" ON "moderation_actions" USING btree ("case_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_cases_station_id_index" ON "moderation_cases" USING btree ("station_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_cases_run_id_index" ON "moderation_cases" USING btree ("run_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_cases_comment_id_index" ON "moderation_cases" USING btree ("comment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "moderation_cases_runner_id_index" ON "moderation_cases" USING btree ("runner_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_state_since_id_index" ON "moderation_cases" USING btree ("state","since","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_case_id_reporter_id_index" ON "reports" USING btree ("case_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notifications_run_id_index" ON "notifications" USING btree ("run_id") WHERE run_id is not null;--> statement-breakpoint
CREATE INDEX "notifications_comment_id_index" ON "notifications" USING btree ("comment_id") WHERE comment_id is not null;--> statement-breakpoint
CREATE INDEX "deleted_runs_user_id_index" ON "deleted_runs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "runs_user_id_started_at_id_visibility_hidden_index" ON "runs" USING btree ("user_id","started_at","id","visibility","hidden");--> statement-breakpoint
CREATE INDEX "runs_station_id_week_key_user_id_index" ON "runs" USING btree ("station_id","week_key","user_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_user_id_index" ON "leaderboard_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "leaderboard_entries_ranking_index" ON "leaderboard_entries" USING btree ("station_id","week_key","distance_m" DESC NULLS FIRST,"reached_at","user_id");--> statement-breakpoint
CREATE INDEX "stations_lat_lon_index" ON "stations" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "stations_founder_id_created_at_index" ON "stations" USING btree ("founder_id","created_at");