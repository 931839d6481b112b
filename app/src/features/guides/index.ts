export { guidesFeature } from './feature';
export { GuideCard } from './GuideCard';
