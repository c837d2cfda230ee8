import type { ReactElement } from 'react';
import { Bundled, Scroll } from '@/components/ui';
import { useIqra } from '@/hooks/umrah/use-iqra';
import { Levels } from './Levels';

export function IqraTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useIqra()}>{(iqra) => <Levels iqra={iqra} />}</Bundled>
    </Scroll>
  );
}
