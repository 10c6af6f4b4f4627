import type { Router } from '../../middleware/router';

export function locationRoutes(_router: Router): void {}
