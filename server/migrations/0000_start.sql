CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"type" text NOT NULL,
	"carrier" text NOT NULL,
	"number" text NOT NULL,
	"from_code" text NOT NULL,
	"from_name" text NOT NULL,
	"to_code" text NOT NULL,
	"to_name" text NOT NULL,
	"depart_at" timestamp with time zone NOT NULL,
	"depart_tz" text NOT NULL,
	"arrive_at" timestamp with time zone NOT NULL,
	"arrive_tz" text NOT NULL,
	"reference" text NOT NULL,
	"source" text DEFAULT 'typed' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generation_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"request_key" uuid,
	"tries" integer DEFAULT 0 NOT NULL,
	"leased_until" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "edit_histories" (
	"trip_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"history" json NOT NULL,
	CONSTRAINT "edit_histories_trip_id_subject_id_pk" PRIMARY KEY("trip_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "edit_keys" (
	"trip_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	CONSTRAINT "edit_keys_trip_id_key_pk" PRIMARY KEY("trip_id","key")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"days" json NOT NULL,
	"unplaced" json NOT NULL,
	"item_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plan_quotas" (
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"used" integer DEFAULT 0 NOT NULL,
	"bonus" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "plan_quotas_user_id_period_pk" PRIMARY KEY("user_id","period")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"access_hash" text PRIMARY KEY NOT NULL,
	"refresh_hash" text NOT NULL,
	"session_id" uuid NOT NULL,
	"rotation" integer NOT NULL,
	"access_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "token_pairs_by_refresh_hash" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "stays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid,
	"hotel_name" text NOT NULL,
	"check_in" date NOT NULL,
	"check_out" date NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"status" text NOT NULL,
	"rooms" json DEFAULT '[]'::json NOT NULL,
	"hotel_id" text,
	"total_price" text,
	"currency" text,
	"provider_reservation_id" text,
	"payment_id" text
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"stops" json NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"dates_reason" text,
	"adults" integer NOT NULL,
	"children" integer NOT NULL,
	"preferences" json NOT NULL,
	"picked_sights" json NOT NULL,
	"own_sights" json NOT NULL,
	"status" text NOT NULL,
	"stage" text,
	"generation_failed" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"is_guest" boolean NOT NULL,
	"email" text,
	"premium_until" timestamp with time zone,
	"trial_ends_at" timestamp with time zone,
	"home_time_zone" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generation_jobs" ADD CONSTRAINT "generation_jobs_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "generation_jobs" ADD CONSTRAINT "generation_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_histories" ADD CONSTRAINT "edit_histories_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_keys" ADD CONSTRAINT "edit_keys_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_quotas" ADD CONSTRAINT "plan_quotas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_by_trip" ON "bookings" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "generation_jobs_by_request" ON "generation_jobs" USING btree ("user_id","request_key");--> statement-breakpoint
CREATE INDEX "generation_jobs_by_trip" ON "generation_jobs" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "generation_jobs_waiting" ON "generation_jobs" USING btree ("created_at") WHERE "generation_jobs"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_by_session" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "stays_by_trip" ON "stays" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trips_by_owner" ON "trips" USING btree ("owner_id");