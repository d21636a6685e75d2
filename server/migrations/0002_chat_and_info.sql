CREATE TABLE "dialogues" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"memory" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" text NOT NULL,
	"content" json NOT NULL,
	"key" uuid,
	"proposal_state" text DEFAULT 'none' NOT NULL,
	"is_undone" boolean DEFAULT false NOT NULL,
	"active_since" timestamp with time zone,
	"reversal" json,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_infos" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"contents" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "dialogues" ADD CONSTRAINT "dialogues_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_infos" ADD CONSTRAINT "trip_infos_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("trip_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_by_key" ON "messages" USING btree ("trip_id","key");--> statement-breakpoint
CREATE INDEX "active_proposals" ON "messages" USING btree ("trip_id","active_since") WHERE "messages"."active_since" is not null;