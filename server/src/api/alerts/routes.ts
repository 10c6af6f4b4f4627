import type { Router } from '../../middleware/router';

export function alertRoutes(router: Router): void {
  void router;
}
