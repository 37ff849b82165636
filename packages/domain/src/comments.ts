import { LIMITS } from './limits';
import { buildTextSchema } from './text';

export const commentTextSchema = buildTextSchema(LIMITS.commentLength).min(1, 'Write a comment first');
