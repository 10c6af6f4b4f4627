import { defineEdits } from '../edits';

export const locationEdits = defineEdits({});
