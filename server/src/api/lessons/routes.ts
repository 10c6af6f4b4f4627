import type { Router } from '../../middleware/router';

export function lessonRoutes(router: Router): void {
  void router;
}
