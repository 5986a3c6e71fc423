import { errorBodySchema } from '@driving-tracker/contract';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

const refusals = { '4xx': errorBodySchema };

export const replies = <Body extends z.ZodType>(body: Body) => ({ 200: body, ...refusals });
export const repliesEmpty = { 204: z.undefined().describe('Done'), ...refusals };

/** Parsing drops any field that the contract does not name. It is several times quicker than zod's encoding. */
export const serializeReplies: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
};
