import { z } from 'zod';
import { idParams, idSchema, instantSchema } from './common';
import { binary, defineRoute } from './route';

export const EXPORT_LIFETIME_DAYS = 7;

const dataExportSchema = z.object({
  id: idSchema,
  state: z.enum(['building', 'ready', 'failed']),
  progress: z.number().describe('From 0 to 1'),
  bytes: z.int().describe('The size of the zip, once it is ready'),
  requestedAt: instantSchema,
  expiresAt: instantSchema,
  downloaded: z.boolean(),
});
export type DataExport = z.infer<typeof dataExportSchema>;

export function exportFileName({ requestedAt }: Pick<DataExport, 'requestedAt'>): string {
  return `lamppost-${new Date(requestedAt).toISOString().slice(0, 10)}.zip`;
}

export const dataExportApi = {
  request: defineRoute({
    method: 'POST',
    path: '/me/export',
    summary: 'Pack one’s data into a zip, in place of the last one. One that is building goes on.',
    access: 'account',
    response: dataExportSchema,
  }),
  latest: defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: 'One’s export and its progress, until it expires.',
    access: 'account',
    response: z.object({ latest: dataExportSchema.nullable() }),
  }),
  file: defineRoute({
    method: 'GET',
    path: '/me/export/:id',
    summary: 'The zip, for its owner alone.',
    access: 'account',
    params: idParams,
    response: binary,
  }),
  markDownloaded: defineRoute({
    method: 'PUT',
    path: '/me/export/:id/downloaded',
    summary: 'Say that the whole zip has arrived, which only the phone can know.',
    access: 'account',
    params: idParams,
  }),
};
