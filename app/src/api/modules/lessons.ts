import { editedLesson, newLesson, quoted, type Snapshot } from '@chores/core';
import { draftChild } from '../../offline/view/points';
import { plain, put, recordIn, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';

const lessonIn = (view: Snapshot, id: string) => recordIn(view.lessons, id, 'lesson');

export const lessonEdits = defineEdits({
  createLesson: {
    replay(draft, { body }, moment) {
      draftChild(draft, body.childId);
      put(draft.lessons, newLesson(body, plain(draft.lessons), moment));
    },
    describe: ({ body }) => `Add the lesson ${quoted(body.subject)}`,
    subjects: ({ body }, moment) => [body.id ?? moment.id],
  },
  updateLesson: {
    replay(draft, { id, body }) {
      put(draft.lessons, editedLesson(lessonIn(draft, id), body, plain(draft.lessons)));
    },
    describe: ({ id }, view) => `Edit the lesson ${quoted(lessonIn(view, id).subject)}`,
    subjects: ({ id }) => [id],
  },
  deleteLesson: {
    replay(draft, { id }) {
      lessonIn(draft, id);
      removeWhere(draft.lessons, (one) => one.id === id);
    },
    describe: ({ id }, view) => `Delete the lesson ${quoted(lessonIn(view, id).subject)}`,
    subjects: ({ id }) => [id],
  },
});
