import type { ReactElement } from 'react';
import { Overview } from '@/components/manasik/Overview';
import { Bundled, Scroll } from '@/components/ui';
import { useManasik } from '@/hooks/use-manasik';

export default function ManasikTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useManasik()}>{({ steps }) => <Overview steps={steps} />}</Bundled>
    </Scroll>
  );
}
