import type { Router } from '../../middleware/router';

export function reportRoutes(router: Router): void {
  void router;
}
