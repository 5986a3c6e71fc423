import { errorBodySchema } from '@driving-tracker/contract';
import { z } from 'zod';

const refusals = { '4xx': errorBodySchema };

export const replies = <Body extends z.ZodType>(body: Body) => ({ 200: body, ...refusals });
export const repliesEmpty = { 204: z.undefined().describe('Done'), ...refusals };
