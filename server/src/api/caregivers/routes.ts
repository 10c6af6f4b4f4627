import type { Router } from '../../middleware/router';

export function caregiverRoutes(_router: Router): void {}
