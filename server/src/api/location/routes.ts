import type { Router } from '../../middleware/router';

export function locationRoutes(router: Router): void {
  void router;
}
