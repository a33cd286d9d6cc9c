import { api } from './api';
import { askLive } from './live';

const path = (id) => `/conversations/${id}`;

export const getInboxPage = (cursor) => api.get('/conversations', { params: { cursor } });
export const getConversation = (id) => api.get(path(id));
export const getMessagePage = (id, cursor) =>
  api.get(`${path(id)}/messages`, { params: { cursor } });
export const hideConversation = (id) => api.delete(path(id));
export const markRead = (id, upTo) => api.post(`${path(id)}/read`, { upTo });

/** Writes to a plate, which starts a conversation or continues the live one. */
export const messagePlate = ({ plate, country, vehicleId }, message) =>
  api.post('/conversations', { plate, country, vehicleId, message });

export async function messageConversation(conversationId, message) {
  const answer = await askLive('send', { conversationId, ...message });
  return answer ?? { message: await api.post(`${path(conversationId)}/messages`, message) };
}
