import type { ReactElement } from 'react';
import { Bundled, Scroll } from '@/components/ui';
import { useManasik } from '@/hooks/umrah/use-manasik';
import { Overview } from './Overview';

export function ManasikTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useManasik()}>{({ steps }) => <Overview steps={steps} />}</Bundled>
    </Scroll>
  );
}
