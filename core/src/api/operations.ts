import { z } from 'zod';
import { defineRoute } from './route';

export const operationsApi = {
  about: defineRoute({
    method: 'GET',
    path: '/about',
    summary: 'Who runs this server, and what it offers.',
    access: 'public',
    response: z.object({
      operatorEmail: z.string(),
      installUrls: z.object({ ios: z.string().nullable(), android: z.string().nullable() }),
      offers: z.object({ apple: z.boolean(), phoneNumbers: z.boolean(), videoCards: z.boolean() }),
    }),
  }),
  health: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Answers 503 without a database. An overdue deletion needs attention, not a restart.',
    access: 'public',
    response: z.object({ status: z.enum(['ok', 'attention']), overdueDeletions: z.int() }),
  }),
};
