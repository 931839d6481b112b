export { ShareButton } from './ShareButton';
export { useMenuItems } from './use-menu-items';
