export { selectOpenChats } from './open-chats.ts';
export { chatFeature } from './routes.ts';
