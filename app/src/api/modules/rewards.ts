import { defineEdits } from '../edits';

export const rewardEdits = defineEdits({});
