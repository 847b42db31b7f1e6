CREATE TYPE "public"."glucose_unit" AS ENUM('mg_dl', 'mmol_l');--> statement-breakpoint
CREATE TYPE "public"."onboarding_step" AS ENUM('preferences', 'goals', 'connections', 'complete');--> statement-breakpoint
CREATE TYPE "public"."volume_unit" AS ENUM('ml', 'fl_oz');--> statement-breakpoint
CREATE TYPE "public"."ai_coach_reply_kind" AS ENUM('answer', 'support');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('inaccurate', 'harmful', 'judgemental', 'other');--> statement-breakpoint
CREATE TYPE "public"."mail_purpose" AS ENUM('sign_in', 'confirm_email', 'delete_account');--> statement-breakpoint
CREATE TYPE "public"."product_id" AS ENUM('base', 'coach', 'coach_plus', 'seats_5', 'seats_20', 'seats_50');--> statement-breakpoint
CREATE TYPE "public"."store" AS ENUM('app_store', 'google_play');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('trial', 'active', 'grace_period', 'on_hold', 'expired');--> statement-breakpoint
CREATE TYPE "public"."challenge_mark" AS ENUM('on', 'off');--> statement-breakpoint
CREATE TYPE "public"."challenge_template" AS ENUM('home_cooking', 'more_veg', 'water_goal', 'custom');--> statement-breakpoint
CREATE TYPE "public"."coach_link_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."entry_source" AS ENUM('manual', 'strap', 'health');--> statement-breakpoint
CREATE TYPE "public"."entry_type" AS ENUM('meal', 'mood', 'water', 'movement', 'sleep');--> statement-breakpoint
CREATE TYPE "public"."meal_location" AS ENUM('home', 'restaurant', 'work', 'car', 'other');--> statement-breakpoint
CREATE TYPE "public"."meal_reason" AS ENUM('hungry', 'bored', 'social', 'stress', 'habit', 'other');--> statement-breakpoint
CREATE TYPE "public"."recognition_status" AS ENUM('none', 'pending', 'done', 'failed');--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_coach" boolean NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"goals" text[] DEFAULT '{}' NOT NULL,
	"show_macros" boolean DEFAULT false NOT NULL,
	"smart_features_enabled" boolean DEFAULT true NOT NULL,
	"ai_consented_at" timestamp with time zone,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"volume_unit" "volume_unit" DEFAULT 'ml' NOT NULL,
	"glucose_unit" "glucose_unit",
	"onboarding_step" "onboarding_step" DEFAULT 'preferences' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_coach_allowances" (
	"user_id" uuid NOT NULL,
	"period_starts_at" timestamp with time zone NOT NULL,
	"used_count" integer NOT NULL,
	CONSTRAINT "ai_coach_allowances_user_id_period_starts_at_pk" PRIMARY KEY("user_id","period_starts_at")
);
--> statement-breakpoint
CREATE TABLE "ai_coach_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ai_coach_messages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"body" text NOT NULL,
	"reserved_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_coach_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"kind" "ai_coach_reply_kind" NOT NULL,
	"body" text NOT NULL,
	"has_medical_notice" boolean NOT NULL,
	"cited_entry_ids" uuid[] NOT NULL,
	"next_step" text,
	"is_next_step_dismissed" boolean DEFAULT false NOT NULL,
	"report_reason" "report_reason",
	"token_count" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ai_coach_replies_messageId_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"verified_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"purpose" "mail_purpose" NOT NULL,
	"token_hash" text,
	"code_hash" text,
	"is_coach" boolean NOT NULL,
	"invite_code" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_requests_email_unique" UNIQUE("email"),
	CONSTRAINT "sign_in_requests_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"email_confirmed_at" timestamp with time zone,
	"password_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "seat_trials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"store" "store" NOT NULL,
	"external_id" text NOT NULL,
	"predecessor_external_id" text,
	"is_sandbox" boolean NOT NULL,
	"product_id" "product_id" NOT NULL,
	"renewal_product_id" "product_id",
	"status" "subscription_status" NOT NULL,
	"period_anchor_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_external_id_unique" UNIQUE("store","external_id")
);
--> statement-breakpoint
CREATE TABLE "challenge_marks" (
	"entry_id" uuid NOT NULL,
	"challenge_id" uuid NOT NULL,
	"mark" "challenge_mark" NOT NULL,
	CONSTRAINT "challenge_marks_entry_id_challenge_id_pk" PRIMARY KEY("entry_id","challenge_id")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"template" "challenge_template" NOT NULL,
	"title" text NOT NULL,
	"water_goal_ml" integer,
	"started_on" date NOT NULL,
	"ended_on" date,
	CONSTRAINT "challenge_date_order" CHECK ("challenges"."ended_on" >= "challenges"."started_on"),
	CONSTRAINT "challenge_water_goal_template" CHECK (("challenges"."template" = 'water_goal') = ("challenges"."water_goal_ml" is not null)),
	CONSTRAINT "challenge_water_goal_range" CHECK ("challenges"."water_goal_ml" between 250 and 5000)
);
--> statement-breakpoint
CREATE TABLE "glucose_readings" (
	"user_id" uuid NOT NULL,
	"measured_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"glucose_mg_dl" smallint NOT NULL,
	"external_id" text NOT NULL,
	CONSTRAINT "glucose_readings_user_id_measured_at_pk" PRIMARY KEY("user_id","measured_at"),
	CONSTRAINT "glucose_range" CHECK ("glucose_readings"."glucose_mg_dl" between 20 and 600)
);
--> statement-breakpoint
CREATE TABLE "coach_invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"coach_id" uuid NOT NULL,
	"code" char(6) NOT NULL,
	"label" text NOT NULL,
	"covers_billing" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "coach_invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "coach_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"coach_id" uuid,
	"client_id" uuid NOT NULL,
	"status" "coach_link_status" NOT NULL,
	"invite_code" char(6) NOT NULL,
	"invite_label" text NOT NULL,
	"covers_billing" boolean NOT NULL,
	"shared_from" date,
	"reviewed_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "coach_link_distinct_users" CHECK ("coach_links"."coach_id" <> "coach_links"."client_id")
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"link_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"entry_id" uuid,
	"body" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "coach_reactions" (
	"entry_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	CONSTRAINT "coach_reactions_entry_id_link_id_pk" PRIMARY KEY("entry_id","link_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_token_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "entry_type" NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"local_date" date NOT NULL,
	"is_private" boolean NOT NULL,
	"source" "entry_source" NOT NULL,
	"external_id" text,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"shared_at" timestamp with time zone,
	"search_vector" "tsvector"
);
--> statement-breakpoint
CREATE TABLE "entry_tombstones" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"source" "entry_source" NOT NULL,
	"external_id" text,
	CONSTRAINT "entry_tombstones_user_id_entry_id_pk" PRIMARY KEY("user_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "meal_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"items" jsonb NOT NULL,
	"kcal" integer,
	"protein_grams" double precision,
	"carbs_grams" double precision,
	"fat_grams" double precision,
	"reason" "meal_reason",
	"taste_rating" smallint,
	"location" "meal_location",
	"feeling_after" text,
	"note" text,
	"photo_id" text,
	"recognition_status" "recognition_status" NOT NULL,
	"recognition_deadline_at" timestamp with time zone,
	"has_edited_items" boolean DEFAULT false NOT NULL,
	CONSTRAINT "meal_kcal_range" CHECK ("meal_entries"."kcal" between 0 and 20000),
	CONSTRAINT "meal_taste_rating_range" CHECK ("meal_entries"."taste_rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "mood_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mood_rating" smallint NOT NULL,
	"energy_rating" smallint NOT NULL,
	"tags" jsonb NOT NULL,
	"note" text,
	CONSTRAINT "mood_rating_range" CHECK ("mood_entries"."mood_rating" between 1 and 5),
	CONSTRAINT "mood_energy_rating_range" CHECK ("mood_entries"."energy_rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "movement_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"duration_minutes" integer NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "movement_duration_range" CHECK ("movement_entries"."duration_minutes" between 1 and 600)
);
--> statement-breakpoint
CREATE TABLE "sleep_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"end_utc_offset_minutes" smallint,
	"quality_rating" smallint,
	CONSTRAINT "sleep_quality_rating_range" CHECK ("sleep_entries"."quality_rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "water_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"volume_ml" integer NOT NULL,
	CONSTRAINT "water_volume_range" CHECK ("water_entries"."volume_ml" between 1 and 5000)
);
--> statement-breakpoint
CREATE TABLE "strap_authorizations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strap_connections" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_tokens" text,
	"is_disconnected" boolean NOT NULL,
	"sync_requested_at" timestamp with time zone NOT NULL,
	"last_sync_at" timestamp with time zone,
	"is_sync_pending" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strap_imports" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"imported_revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "strap_rate_limits" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_coach_allowances" ADD CONSTRAINT "ai_coach_allowances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_coach_messages" ADD CONSTRAINT "ai_coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_coach_replies" ADD CONSTRAINT "ai_coach_replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_coach_replies" ADD CONSTRAINT "ai_coach_replies_message_id_ai_coach_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."ai_coach_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seat_trials" ADD CONSTRAINT "seat_trials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_marks" ADD CONSTRAINT "challenge_marks_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_marks" ADD CONSTRAINT "challenge_marks_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "glucose_readings" ADD CONSTRAINT "glucose_readings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_invites" ADD CONSTRAINT "coach_invites_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_reactions" ADD CONSTRAINT "coach_reactions_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_reactions" ADD CONSTRAINT "coach_reactions_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_tombstones" ADD CONSTRAINT "entry_tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_entries" ADD CONSTRAINT "meal_entries_id_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mood_entries" ADD CONSTRAINT "mood_entries_id_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movement_entries" ADD CONSTRAINT "movement_entries_id_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sleep_entries" ADD CONSTRAINT "sleep_entries_id_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_entries" ADD CONSTRAINT "water_entries_id_entries_id_fk" FOREIGN KEY ("id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strap_authorizations" ADD CONSTRAINT "strap_authorizations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strap_connections" ADD CONSTRAINT "strap_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strap_imports" ADD CONSTRAINT "strap_imports_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_coach_messages_user_id_sequence_number_index" ON "ai_coach_messages" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "ai_coach_messages_user_id_reserved_until_index" ON "ai_coach_messages" USING btree ("user_id","reserved_until") WHERE "ai_coach_messages"."reserved_until" is not null;--> statement-breakpoint
CREATE INDEX "ai_coach_replies_user_id_index" ON "ai_coach_replies" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_status_expires_at_index" ON "subscriptions" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "challenge_marks_challenge_id_index" ON "challenge_marks" USING btree ("challenge_id");--> statement-breakpoint
CREATE INDEX "challenges_user_id_ended_on_index" ON "challenges" USING btree ("user_id","ended_on");--> statement-breakpoint
CREATE UNIQUE INDEX "challenges_active_template_index" ON "challenges" USING btree ("user_id","template") WHERE "challenges"."ended_on" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "glucose_readings_user_id_external_id_index" ON "glucose_readings" USING btree ("user_id","external_id");--> statement-breakpoint
CREATE INDEX "coach_invites_coach_id_expires_at_index" ON "coach_invites" USING btree ("coach_id","expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_links_active_client_index" ON "coach_links" USING btree ("client_id") WHERE "coach_links"."status" = 'active';--> statement-breakpoint
CREATE INDEX "coach_links_client_id_created_at_index" ON "coach_links" USING btree ("client_id","created_at");--> statement-breakpoint
CREATE INDEX "coach_links_coach_id_status_created_at_index" ON "coach_links" USING btree ("coach_id","status","created_at");--> statement-breakpoint
CREATE INDEX "coach_messages_link_id_sequence_index" ON "coach_messages" USING btree ("link_id","sequence");--> statement-breakpoint
CREATE INDEX "coach_messages_unread_index" ON "coach_messages" USING btree ("link_id") WHERE "coach_messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "coach_messages_entry_id_index" ON "coach_messages" USING btree ("entry_id") WHERE "coach_messages"."entry_id" is not null;--> statement-breakpoint
CREATE INDEX "coach_messages_sender_id_index" ON "coach_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "coach_reactions_link_id_index" ON "coach_reactions" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_token_hash_index" ON "push_tokens" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "entries_timeline_index" ON "entries" USING btree ("user_id","local_date","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_user_id_shared_at_index" ON "entries" USING btree ("user_id","shared_at");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_user_id_source_external_id_index" ON "entries" USING btree ("user_id","source","external_id") WHERE "entries"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "entries_search_vector_index" ON "entries" USING gin ("search_vector") WITH (fastupdate=false) WHERE "entries"."search_vector" is not null;--> statement-breakpoint
CREATE INDEX "entry_tombstones_user_id_source_external_id_index" ON "entry_tombstones" USING btree ("user_id","source","external_id") WHERE "entry_tombstones"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");