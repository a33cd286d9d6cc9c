import { z } from 'zod';

export default [
  {
    route: 'GET /health',
    summary: 'Answers 200 while the database does',
    open: true,
    reply: z.strictObject({ status: z.literal('ok') }),
    async handle({ ctx }) {
      await ctx.sql('SELECT 1');
      return { status: 'ok' };
    },
  },
];
