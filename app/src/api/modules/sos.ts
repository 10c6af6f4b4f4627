import { defineEdits } from '../edits';

export const sosEdits = defineEdits({});
