import { defineEdits } from '../edits';

export const lessonEdits = defineEdits({});
