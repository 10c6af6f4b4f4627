import type { Router } from '../../middleware/router';

export function sosRoutes(router: Router): void {
  void router;
}
