const layout = { x: 0, y: 0, width: 390, height: 700 };
const insets = { top: 47, right: 0, bottom: 34, left: 0 };

/**
 * Stubs the native half of React Native's renderer with an in-memory view tree. It computes no layout:
 * every view that asks for one receives the same frame.
 */
export function createFabricStub(schedule) {
  let rootChildren = [];
  let dispatchEvent;

  const cloneNode = (node, children, props) => ({
    ...node,
    children: [...children],
    props: { ...node.props, ...props },
  });
  const implementedMethods = {
    createNode(tag, viewName, _rootTag, props, instanceHandle) {
      if (props?.onLayout) schedule(() => dispatchEvent(instanceHandle, 'topLayout', { layout }));
      if (viewName === 'RNCSafeAreaProvider')
        schedule(() => dispatchEvent(instanceHandle, 'topInsetsChange', { insets, frame: layout }));
      return { tag, viewName, props: props ?? {}, instanceHandle, children: [] };
    },
    cloneNodeWithNewChildren: (node) => cloneNode(node, []),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (_rootTag, childSet) => (rootChildren = childSet),
    registerEventHandler: (handler) => (dispatchEvent = handler),
  };

  function listViews(children = rootChildren, parent) {
    return children.flatMap((view) => [{ ...view, parent }, ...listViews(view.children, view)]);
  }
  const listTextNodes = () => listViews().filter(({ viewName }) => viewName === 'RCTRawText');

  return {
    uiManager: new Proxy(implementedMethods, { get: (methods, name) => methods[name] ?? (() => undefined) }),
    getText: () =>
      listTextNodes()
        .map(({ props }) => props.text)
        .join('\n'),
    /** Strings rendered outside <Text>, which a browser displays and a phone does not. */
    findUnwrappedText: () =>
      listTextNodes()
        .filter(({ parent }) => !/Text/.test(parent.viewName))
        .map(({ props }) => props.text),
  };
}
