import type { ReactElement } from 'react';
import { Overview } from '@/components/manasik/Overview';
import { Scroll } from '@/components/ui';
import { Bundled } from '@/components/umrah/Bundled';
import { useManasik } from '@/hooks/use-manasik';

export default function ManasikTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useManasik()}>{({ steps }) => <Overview steps={steps} />}</Bundled>
    </Scroll>
  );
}
