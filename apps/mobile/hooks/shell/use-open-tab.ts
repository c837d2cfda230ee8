import { CommonActions, StackActions } from '@react-navigation/native';
import { router, useNavigationContainerRef } from 'expo-router';

/** Opens one of the tabs' routes from any page, as it was left, and closes the pages that lie over the tabs. */
export function useOpenTab(): (name: string) => void {
  const navigation = useNavigationContainerRef();
  return (name) => {
    // expo-router keeps the app's stack inside a root route of its own.
    const stack = navigation.getRootState()?.routes[0]?.state;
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
