-- LZ4 is several times faster than the default compression, but not every build of PostgreSQL has it.
DO $$
BEGIN
  IF EXISTS (SELECT FROM pg_settings WHERE name = 'default_toast_compression' AND 'lz4' = ANY (enumvals)) THEN
    EXECUTE 'ALTER TABLE "plans" ALTER COLUMN "days" SET COMPRESSION lz4';
    EXECUTE 'ALTER TABLE "trip_infos" ALTER COLUMN "contents" SET COMPRESSION lz4';
  END IF;
END $$;
