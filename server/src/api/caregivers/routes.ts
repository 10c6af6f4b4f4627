import type { Router } from '../../middleware/router';

export function caregiverRoutes(router: Router): void {
  void router;
}
