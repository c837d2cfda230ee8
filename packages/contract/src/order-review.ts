import { z } from 'zod';
import { optionalText } from './fields';

export const orderReview = z.object({ stars: z.int().min(1).max(5), text: optionalText(1000).default('') });
