import type { Router } from '../../middleware/router';

export function rewardRoutes(_router: Router): void {}
