import type { Router } from '../../middleware/router';

export function alertRoutes(_router: Router): void {}
