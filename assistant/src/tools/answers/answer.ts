import type { Reply } from '@daymark/core/chat/message';

/** With `needs`, the reply is a question, and the same call can be run again once it is answered. */
export type Answer = Reply & { needs?: 'passport' };

/** What one tool says. Its topic follows from the call. */
export type Said = Omit<Answer, 'topic'>;

export type Link = NonNullable<Reply['links']>[number];
