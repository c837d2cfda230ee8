import { routeNames, type RouteName } from './client';
import type { Route, Topic } from './route';
import { routes } from './routes';

/** The routes whose answers may be out of date once these topics have changed. */
export function routesReading(changed: readonly Topic[]): RouteName[] {
  return routeNames.filter((name) => {
    const { reads }: Route = routes[name];
    return reads?.some((topic) => changed.includes(topic));
  });
}

export function topicsChangedBy(name: RouteName): readonly Topic[] {
  const { changes = [] }: Route = routes[name];
  return changes;
}
