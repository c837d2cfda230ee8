import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { DEVICE_HEADER } from '@sesafar/contract';
import { languages, type Language } from '@sesafar/rules';
import type { Caller } from './handler';

const BYTES_OF_A_NETWORK = 8;

/** One IPv6 subscriber has a whole /64 of addresses to choose from. */
function networkOf(ip: string): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, BYTES_OF_A_NETWORK).join('.');
}

export function readCaller(request: Request): Caller {
  return {
    address: networkOf(request.ip ?? ''),
    device: { key: request.get(DEVICE_HEADER), userAgent: request.get('User-Agent') },
    language: (request.acceptsLanguages(...languages) || languages[0]) as Language,
  };
}
