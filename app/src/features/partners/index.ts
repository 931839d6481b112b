export { PartnerLinks } from './PartnerLinks';
