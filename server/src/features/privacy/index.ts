export { privacyFeature } from './routes.ts';
export { eraseAccount } from './deletion.ts';
