import { CommonActions, type NavigationState, StackActions } from '@react-navigation/native';
import { router, useNavigationContainerRef } from 'expo-router';

/** expo-router keeps the app's stack inside a root route of its own. */
const stackIn = (root?: NavigationState): NavigationState['routes'][number]['state'] => root?.routes[0]?.state;

/** Opens a tab at this link, closing whatever lies over the tabs. Unlike `useSegments`, it causes no renders. */
export function useGoToTab(): (href: string) => void {
  const navigation = useNavigationContainerRef();
  return (href) => {
    const onTabs = stackIn(navigation.getRootState())?.routes.at(-1)?.name === '(tabs)';
    return onTabs ? router.navigate(href) : router.dismissTo(href);
  };
}

/** Opens one of the tabs' routes from any page, as it was left, and closes the pages that lie over the tabs. */
export function useOpenTab(): (name: string) => void {
  const navigation = useNavigationContainerRef();
  return (name) => {
    const stack = stackIn(navigation.getRootState());
    const pages = stack?.routes ?? [];
    const depth = pages.findLastIndex((page) => page.name === '(tabs)');
    const tabs = pages[depth]?.state;
    const route = tabs?.routes.find((tab) => tab.name === name);
    // A page that was opened from its own link has no tabs under it, and Back will return to it.
    if (!route || !tabs?.key) return router.navigate(name === 'index' ? '/' : `/${name}`);

    const turn = (): void => navigation.dispatch({ ...CommonActions.navigate(name, route.params), target: tabs.key });
    const over = pages.length - 1 - depth;
    if (over === 0) return turn();
    // In two steps, so that a browser's history keeps the tab that was left. One step would overwrite it.
    const stop = navigation.addListener('state', () => {
      stop();
      queueMicrotask(turn);
    });
    navigation.dispatch({ ...StackActions.pop(over), target: stack?.key });
  };
}
