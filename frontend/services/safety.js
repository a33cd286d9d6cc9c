import { api, getAll } from './api';

export const BLOCKS = ['blocks'];

export const listBlocks = () => getAll('/blocks');
export const createBlock = (conversationId) => api.post('/blocks', { conversationId });
export const createReport = (report) => api.post('/reports', report);

export async function removeBlock(conversationId) {
  const block = (await listBlocks()).find((row) => row.conversationId === conversationId);
  if (block) await api.delete(`/blocks/${block.id}`);
}
