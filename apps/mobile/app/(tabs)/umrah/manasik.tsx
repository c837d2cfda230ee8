import type { ReactElement } from 'react';
import { Bundled, Scroll } from '@/components/ui';
import { Overview } from '@/components/umrah/manasik/Overview';
import { useManasik } from '@/hooks/umrah/use-manasik';

export default function ManasikTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useManasik()}>{({ steps }) => <Overview steps={steps} />}</Bundled>
    </Scroll>
  );
}
