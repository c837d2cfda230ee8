import accepts from 'accepts';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { DEVICE_HEADER } from '@sesafar/contract';
import { languages, type Language } from '@sesafar/rules';
import { headerOf, type Request } from './exchange';
import type { Caller } from './handler';

const BYTES_OF_A_NETWORK = 8;

/** One IPv6 subscriber has a whole /64 of addresses to choose from. */
function networkOf(ip: string): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, BYTES_OF_A_NETWORK).join('.');
}

export function readCaller(request: Request, trustedProxies: number): Caller {
  return {
    address: networkOf(proxyAddress(request, (_address, hop) => hop < trustedProxies) ?? ''),
    device: { key: headerOf(request, DEVICE_HEADER), userAgent: headerOf(request, 'User-Agent') },
    language: (accepts(request).languages(...languages) || languages[0]) as Language,
  };
}
