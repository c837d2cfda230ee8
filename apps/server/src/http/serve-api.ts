import type { Router } from 'express';
import { routeNames, routes, type Route } from '@sesafar/contract';
import type { Services } from '../services';
import { serveRoute } from './serve-route';

const parameters = (route: Route): number => route.path.split(':').length;

export function serveApi(router: Router, services: Services): void {
  // Fixed paths go first, so that `/orders/:id` does not take `/orders/summary`.
  for (const name of routeNames.toSorted((a, b) => parameters(routes[a]) - parameters(routes[b]))) {
    const { method, path }: Route = routes[name];
    router[method.toLowerCase() as Lowercase<Route['method']>](path, serveRoute(services, name));
  }
}
