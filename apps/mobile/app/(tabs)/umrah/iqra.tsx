import type { ReactElement } from 'react';
import { Bundled, Scroll } from '@/components/ui';
import { Levels } from '@/components/umrah/iqra/Levels';
import { useIqra } from '@/hooks/umrah/use-iqra';

export default function IqraTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useIqra()}>{(iqra) => <Levels iqra={iqra} />}</Bundled>
    </Scroll>
  );
}
