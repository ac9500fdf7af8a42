-- Every request writes here, and losing the counts in a crash does no harm.
ALTER TABLE "rate_limits" SET UNLOGGED;
