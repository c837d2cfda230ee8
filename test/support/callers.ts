import { createClient, routePath, routes, sendsQuery, toRefusal } from '@sesafar/contract';

/** A client that sends these headers, as a particular device or a proxy does. They may be changed later. */
export function callerWith(apiUrl: string, headers: Record<string, string>) {
  return createClient(async (name, input) => {
    const route = routes[name];
    const body = sendsQuery(route) ? undefined : JSON.stringify(input ?? {});
    const response = await fetch(apiUrl + routePath(name, input), { method: route.method, headers, body });
    const answer = JSON.parse((await response.text()) || 'null');
    if (!response.ok) throw toRefusal(answer);
    return answer;
  });
}
