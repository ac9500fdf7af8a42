import type { FileStore } from '../../platform/files';
import type { FileStoreRule } from './rule';

export const FILE_STORE_RULES: Record<FileStore, FileStoreRule> = {
  avatars: { erasure: 'delete', export: { folder: 'media/avatar' } },
  cards: { erasure: 'delete', export: { folder: 'media/cards' } },
  exports: { erasure: 'delete', export: { omitted: 'Earlier exports' } },
  temporary: { erasure: 'delete', export: { omitted: 'Uploads that are still being worked on' } },
};
