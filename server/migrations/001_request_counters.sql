-- A key is 'global', or a window name and the keyed hash of a client's address.
CREATE TABLE request_counters (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Counts one request and returns 0, or returns the seconds until the counter resets if it is at request_limit.
-- The upsert locks the row, so concurrent calls from any number of instances admit exactly request_limit.
CREATE FUNCTION count_request(counter_key text, request_limit integer, window_end timestamptz)
RETURNS integer LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO request_counters AS counter (key, request_count, expires_at)
  VALUES (counter_key, 1, window_end)
  ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN counter.expires_at <= now() THEN 1 ELSE counter.request_count + 1 END,
    expires_at = CASE WHEN counter.expires_at <= now() THEN window_end ELSE counter.expires_at END
  WHERE counter.expires_at <= now() OR counter.request_count < request_limit;

  IF FOUND THEN RETURN 0; END IF;
  RETURN (SELECT ceil(extract(epoch FROM expires_at - now())) FROM request_counters WHERE key = counter_key);
END $$;

-- Returns no row for an admitted request, otherwise the first exceeded limit. Later limits are not counted, so
-- a limited client cannot spend the global quota.
CREATE FUNCTION admit_request(client_hash text, minute_limit integer, day_limit integer, global_limit integer)
RETURNS TABLE (limit_name text, retry_after_seconds integer) LANGUAGE plpgsql AS $$
DECLARE
  day_end timestamptz := date_trunc('day', now(), 'UTC') + interval '24 hours';
BEGIN
  -- Every request locks the global row until its commit, so waiting for the disk would serialize the server.
  -- A database crash loses less than a second of counts.
  SET LOCAL synchronous_commit = off;

  limit_name := 'clientMinute';
  retry_after_seconds := count_request('minute:' || client_hash, minute_limit, now() + interval '1 minute');
  IF retry_after_seconds = 0 THEN
    limit_name := 'clientDay';
    retry_after_seconds := count_request('day:' || client_hash, day_limit, day_end);
  END IF;
  IF retry_after_seconds = 0 THEN
    limit_name := 'globalDay';
    retry_after_seconds := count_request('global', global_limit, day_end);
  END IF;
  IF retry_after_seconds > 0 THEN RETURN NEXT; END IF;
END $$;
