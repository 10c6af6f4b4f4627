import type { TestServer } from './server';

/** Unread alerts named "Alert 1" and on, all raised just now. */
export const addAlerts = (server: TestServer, familyId: string, count: number) =>
  server.sql(
    `with counted as (
       update families set "lastAlertSeq" = "lastAlertSeq" + $3::int where id = $1 returning "lastAlertSeq" - $3 as last)
     insert into alerts (id, seq, "familyId", type, "refId", title, body, at, undecided, "readBy")
     select gen_random_uuid(), last + n, $1, 'zone_exit', '', 'Alert ' || n, '',
       $2::timestamptz + n * interval '1 ms', false, '{}'
     from counted, generate_series(1, $3::int) n`,
    [familyId, server.clock.now(), count],
  );
