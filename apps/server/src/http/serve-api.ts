import { Router } from 'express';
import { routeNames, routes, type Route } from '@sesafar/contract';
import type { Services } from '../services';
import { serveRoute } from './serve-route';

const parameters = (route: Route): number => route.path.split(':').length;
const firstSegment = (path: string): string => /\/([^/?#]*)/.exec(path)?.[1]?.toLowerCase() ?? '';

/** A router tries its routes in turn, so each first segment of a path has one of its own. */
export function serveApi(services: Services): Router {
  const routers = new Map<string, Router>();
  // Fixed paths go first, so that `/orders/:id` does not take `/orders/summary`.
  for (const name of routeNames.toSorted((a, b) => parameters(routes[a]) - parameters(routes[b]))) {
    const { method, path }: Route = routes[name];
    const router = routers.get(firstSegment(path)) ?? Router();
    routers.set(firstSegment(path), router);
    router[method.toLowerCase() as Lowercase<Route['method']>](path, serveRoute(services, name));
  }
  return Router().use((request, response, next) => {
    const router = routers.get(firstSegment(request.url.replace(/^\w+:\/\/[^/]*/, '')));
    return router ? router(request, response, next) : next();
  });
}
