import { buildSingleLineSchema } from './text';

const MAX_QUESTION_LENGTH = 80;

export const DEFAULT_POLL_QUESTION = 'Which would you take?';

export const pollQuestionSchema = buildSingleLineSchema(MAX_QUESTION_LENGTH);
