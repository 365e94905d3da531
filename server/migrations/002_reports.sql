-- A report has no client hash, so it cannot be linked to an address or to another report.
CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reason text NOT NULL,
  answer text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX reports_created_at ON reports (created_at);

-- Each endpoint has its own counters, whose keys start with its name. The existing counters are those of chat.
UPDATE request_counters SET key = 'chat:' || key;

DROP FUNCTION admit_request;

-- Returns the 00:00 UTC that follows instant.
CREATE FUNCTION get_day_end(instant timestamptz) RETURNS timestamptz LANGUAGE sql STABLE AS $$
  SELECT date_trunc('day', instant, 'UTC') + interval '24 hours';
$$;

-- Returns no row for an admitted request, otherwise the first exceeded limit. Later limits are not counted, so
-- a limited client cannot spend the global quota. The endpoint parameter has a default because instances of the
-- previous release, which still run during a rolling deployment, do not pass it.
CREATE FUNCTION admit_request(
  client_hash text, minute_limit integer, day_limit integer, global_limit integer, endpoint text DEFAULT 'chat'
)
RETURNS TABLE (limit_name text, retry_after_seconds integer) LANGUAGE plpgsql AS $$
DECLARE
  minute_end timestamptz := now() + interval '1 minute';
  day_end timestamptz := get_day_end(now());
BEGIN
  -- Every request locks the global row until its commit, so waiting for the disk would serialize the server.
  -- A database crash loses less than a second of counts.
  SET LOCAL synchronous_commit = off;

  limit_name := 'clientMinute';
  retry_after_seconds := count_request(endpoint || ':minute:' || client_hash, minute_limit, minute_end);
  IF retry_after_seconds = 0 THEN
    limit_name := 'clientDay';
    retry_after_seconds := count_request(endpoint || ':day:' || client_hash, day_limit, day_end);
  END IF;
  IF retry_after_seconds = 0 THEN
    limit_name := 'globalDay';
    retry_after_seconds := count_request(endpoint || ':global', global_limit, day_end);
  END IF;
  IF retry_after_seconds > 0 THEN RETURN NEXT; END IF;
END $$;

-- Subtracts a request from both daily counters, unless they have started a new day since admitted_at.
-- It locks the two rows in the same order as admit_request, which prevents a deadlock.
CREATE FUNCTION refund_request(client_hash text, endpoint text, admitted_at timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  counter_key text;
BEGIN
  SET LOCAL synchronous_commit = off;

  FOREACH counter_key IN ARRAY ARRAY[endpoint || ':day:' || client_hash, endpoint || ':global'] LOOP
    UPDATE request_counters SET request_count = request_count - 1
    WHERE key = counter_key AND expires_at = get_day_end(admitted_at);
  END LOOP;
END $$;
