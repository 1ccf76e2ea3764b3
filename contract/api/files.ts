import { z } from 'zod';
import { bytes, byUuid, contentId, instant, nothing, page, text } from './fields';
import type { Routes } from './route';

export const documentKinds = ['certificate', 'vae_evidence', 'other'] as const;

export const document = z.object({
  fileKey: z.string(),
  title: z.string(),
  kind: z.enum(documentKinds),
  mime: z.string(),
  sizeBytes: z.int(),
  createdAt: instant,
});

const ownDocument = document.extend({ id: z.string(), vaeItemId: z.string().nullable() });

export const upload = z.file('file_missing');

export type StoredDocument = z.output<typeof document>;
export type OwnDocument = z.output<typeof ownDocument>;

export const fileRoutes = {
  'GET /documents': { summary: 'List the documents that I uploaded', reply: page(ownDocument) },
  'POST /documents': {
    summary: 'Upload a PDF, JPG or PNG',
    form: z.object({
      file: upload,
      kind: z.enum(documentKinds).default('other'),
      vaeItemId: contentId.optional(),
    }),
    reply: ownDocument,
  },
  'DELETE /documents/:id': {
    summary: 'Delete a document that I uploaded',
    params: byUuid,
    reply: nothing,
  },
  'GET /files/:id/link': {
    summary: 'Get a short-lived address for a file',
    params: byUuid,
    reply: z.object({ url: z.string() }),
  },
  'GET /files/:id': {
    summary: 'Fetch a file, a range of it or a small portrait, by its signed address',
    access: 'public',
    params: byUuid,
    query: z.object({ token: text(1000), size: z.enum(['whole', 'portrait']).default('whole') }),
    produces: 'application/octet-stream',
    reply: bytes,
  },
} satisfies Routes;
