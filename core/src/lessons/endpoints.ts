import { defineEndpoints } from '../common/endpoint';
import { done } from '../common/fields';
import { lesson, lessonInput, lessonPatch } from './schemas';

export const lessonEndpoints = defineEndpoints({
  createLesson: {
    method: 'POST',
    path: '/lessons',
    summary: 'Add a lesson to a child’s week, unless it overlaps another',
    access: 'caregiver',
    body: lessonInput,
    response: lesson,
  },
  updateLesson: {
    method: 'PATCH',
    path: '/lessons/:id',
    summary: 'Change or move a lesson',
    access: 'caregiver',
    body: lessonPatch,
    response: lesson,
  },
  deleteLesson: {
    method: 'DELETE',
    path: '/lessons/:id',
    summary: 'Delete a lesson',
    access: 'caregiver',
    response: done,
  },
});
