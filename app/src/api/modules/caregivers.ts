import { defineEdits } from '../edits';

export const caregiverEdits = defineEdits({});
