import { extras } from './extras';
import { guides } from './guides';
import { hotels } from './hotels';
import { jakartaPackages } from './jakarta-packages';
import { toPackage } from './package-plan';
import { regionalPackages } from './regional-packages';
import type { SampleOffering } from './sample-offering';
import { transport } from './transport';
import { visas } from './visas';

export const sampleOfferings: SampleOffering[] = [
  ...[...jakartaPackages, ...regionalPackages].map(toPackage),
  ...visas,
  ...hotels,
  ...transport,
  ...guides,
  ...extras,
];
