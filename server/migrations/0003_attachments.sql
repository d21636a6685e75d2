CREATE TABLE "attachments" (
	"blob_key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"id" uuid NOT NULL,
	"trip_id" uuid,
	"booking_id" uuid,
	"stay_id" uuid,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"byte_length" integer NOT NULL,
	"upload_deadline" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_by_id" ON "attachments" USING btree ("id");--> statement-breakpoint
CREATE INDEX "attachments_by_trip" ON "attachments" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "attachments_by_booking" ON "attachments" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "attachments_by_stay" ON "attachments" USING btree ("stay_id");--> statement-breakpoint
CREATE INDEX "orphaned_attachments" ON "attachments" USING btree ("blob_key") WHERE (trip_id is null or (booking_id is null and stay_id is null));