export { membersFeature } from './routes.ts';
