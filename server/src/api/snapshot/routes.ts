import { inputOf, type Router } from '../../middleware/router';
import { asMember, authenticate, bearerToken, upToDate } from '../../middleware/session';
import { snapshotReader } from './service';

export function snapshotRoutes(router: Router): void {
  const snapshots = snapshotReader(router.services);

  router.raw('getSnapshot', async (call) => {
    const { request, reply } = call;
    for (;;) {
      const session = asMember(await authenticate(call, bearerToken(request)));
      const keys = inputOf('getSnapshot', request).query.keys?.split(',').filter(Boolean) ?? [];
      const member = { ...session, family: await upToDate(call, session.family) };

      const unchanged = snapshots.etag(member, member.family.version);
      if (keys.length === 0 && request.headers['if-none-match']?.includes(unchanged)) {
        reply.code(304).header('etag', `W/${unchanged}`);
        return '';
      }
      const snapshot = await snapshots.read(member, keys);
      if (!snapshot) continue;
      reply.header('etag', `W/${snapshots.etag(member, snapshot.version)}`);
      return snapshot.json;
    }
  });
}
