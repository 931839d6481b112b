const narrowestWindowWithPanel = 780;

const root = document.getElementById('root') as HTMLElement;
const isPhone = window.self !== window.top || window.innerWidth < narrowestWindowWithPanel;

const { mount } = await (isPhone ? import('./phone') : import('./panel/Workbench'));
void mount(root);

export {};
