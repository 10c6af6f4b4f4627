import {
  alertInWords,
  type ErrorDetails,
  type Push,
  type Snapshot,
  whenInWords,
} from '@chores/core';
import { formatTime } from './dates';

// The server words a message once, for anybody. These word it again for whoever holds this device.

export const wordsFor = (readerId: string | null, news: Pick<Push, 'what' | 'title' | 'body'>) =>
  alertInWords(news, { id: readerId, formatTime });

const CLOSING_MOMENT = /(\d+ days ago|(today|yesterday) at \d\d:\d\d)(?=\.$)/;

/** A refusal can stay on screen overnight, so its "today" is worked out again too. */
export const refusalInWords = ({ message, decidedAt }: ErrorDetails, view: Snapshot): string =>
  decidedAt
    ? message.replace(CLOSING_MOMENT, whenInWords(view.offsets, decidedAt, view.today, formatTime))
    : message;
