import type { Router } from '../../middleware/router';

export function rewardRoutes(router: Router): void {
  void router;
}
