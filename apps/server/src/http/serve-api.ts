import { Router, type RequestHandler } from 'express';
import { routeNames, routes, type Route } from '@sesafar/contract';
import type { Services } from '../services';
import { serveRoute } from './serve-route';

const firstSegment = (path: string): string | undefined => path.split('/', 2)[1]?.toLowerCase();
const parameters = (route: Route): number => route.path.split(':').length;

/** Express tries its routes one by one, so each first segment of a path has a router of its own. */
export function serveApi(services: Services): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  // Fixed paths go first, so that `/orders/:id` does not take `/orders/summary`.
  for (const name of routeNames.toSorted((a, b) => parameters(routes[a]) - parameters(routes[b]))) {
    const { method, path }: Route = routes[name];
    const router = routers.get(firstSegment(path)) ?? Router();
    router[method.toLowerCase() as Lowercase<Route['method']>](path, serveRoute(services, name));
    routers.set(firstSegment(path), router);
  }
  return (request, response, next) => {
    const router = routers.get(firstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
