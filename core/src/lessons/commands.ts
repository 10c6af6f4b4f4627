import { command, type Reads } from '../change/command';
import type { Draft } from '../change/draft';
import { done } from '../common/fields';
import { LIMITS } from '../common/limits';
import { applyPatch } from '../common/patch';
import { assertRoom, found, parseInput, refused } from '../common/refusal';
import { quoted } from '../common/text';
import { record } from '../family/activity';
import type { Snapshot } from '../sync/snapshot';
import { type Lesson, lesson, lessonInput, lessonPatch } from './schemas';

/** One child's lessons on a weekday, earliest first. */
export const lessonsOn = (lessons: readonly Lesson[], childId: string, weekday: number): Lesson[] =>
  lessons
    .filter((one) => one.childId === childId && one.weekday === weekday)
    .sort((a, b) => (a.start < b.start ? -1 : 1));

/** Lessons that only touch do not overlap. */
function placed(family: Draft, one: Lesson): Lesson {
  const hit = lessonsOn(family.lessons.where(), one.childId, one.weekday).find(
    ({ id, start, end }) => id !== one.id && start < one.end && one.start < end,
  );
  if (!hit) return one;
  const message = `This overlaps ${quoted(hit.subject)}.`;
  throw refused('lesson_overlap', message, hit.start <= one.start ? 'start' : 'end');
}

const reads = (): Reads => ({ lists: ['lessons'] });

const subjectOf = (view: Snapshot, id: string) =>
  quoted(view.lessons.find((one) => one.id === id)?.subject ?? '');

export const lessonCommands = {
  createLesson: command(
    {
      method: 'POST',
      path: '/lessons',
      summary: 'Add a lesson to a child’s week, unless it overlaps another',
      needs: 'edit',
      body: lessonInput,
      response: lesson,
    },
    {
      reads,
      apply(family, { body }, moment) {
        const { id: childId } = family.child(body.childId);
        const own = family.lessons.where((one) => one.childId === childId);
        assertRoom(own.length, LIMITS.lessonsPerChild, 'lessons for a child');
        record(family, { kind: 'lesson_added', title: body.subject }, [childId]);
        return family.lessons.add(placed(family, { ...body, id: body.id ?? moment.id }));
      },
      label: ({ body }) => `Add the lesson ${quoted(body.subject)}`,
    },
  ),

  updateLesson: command(
    {
      method: 'PATCH',
      path: '/lessons/:id',
      summary: 'Change or move a lesson',
      needs: 'edit',
      body: lessonPatch,
      response: lesson,
    },
    {
      reads,
      apply(family, { id, body }) {
        const edited = applyPatch(found(family.lessons.get(id), 'lesson'), body);
        parseInput(lessonInput, edited);
        record(family, { kind: 'lesson_edited', title: edited.subject }, [edited.childId]);
        return family.lessons.put(placed(family, edited));
      },
      label: ({ id }, view) => `Edit the lesson ${subjectOf(view, id)}`,
    },
  ),

  deleteLesson: command(
    {
      method: 'DELETE',
      path: '/lessons/:id',
      summary: 'Delete a lesson',
      needs: 'edit',
      response: done,
    },
    {
      reads,
      apply(family, { id }) {
        const { subject, childId } = found(family.lessons.get(id), 'lesson');
        record(family, { kind: 'lesson_deleted', title: subject }, [childId]);
        family.lessons.delete(id);
      },
      label: ({ id }, view) => `Delete the lesson ${subjectOf(view, id)}`,
    },
  ),
};
