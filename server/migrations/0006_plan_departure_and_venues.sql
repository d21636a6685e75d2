ALTER TABLE "plans" ADD COLUMN "departure" json;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "venue_ids" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
UPDATE "plans" SET "venue_ids" = (
  SELECT coalesce(json_agg(DISTINCT "match"[1]), '[]')
  FROM regexp_matches("days"::text, '"(?:sightId|eateryId)":\s*"([^"]+)"', 'g') AS "match"
);--> statement-breakpoint
-- The last of several days is the day of departure.
UPDATE "plans" SET ("days", "departure") = (
  SELECT
    json_agg("day" ORDER BY "position") FILTER (WHERE "position" < json_array_length("days")),
    (array_agg("day" ORDER BY "position" DESC))[1]
  FROM json_array_elements("days") WITH ORDINALITY AS "elements" ("day", "position")
)
WHERE json_array_length("days") > 1;
