import type { Router } from '../../middleware/router';

export function lessonRoutes(_router: Router): void {}
