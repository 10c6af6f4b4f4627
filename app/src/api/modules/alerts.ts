import { defineEdits } from '../edits';

export const alertEdits = defineEdits({});
