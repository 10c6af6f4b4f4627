import type { Router } from '../../middleware/router';

export function reportRoutes(_router: Router): void {}
