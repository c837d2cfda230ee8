import type { ReactElement } from 'react';
import { Levels } from '@/components/iqra/Levels';
import { Bundled, Scroll } from '@/components/ui';
import { useIqra } from '@/hooks/use-iqra';

export default function IqraTab(): ReactElement {
  return (
    <Scroll>
      <Bundled query={useIqra()}>{(iqra) => <Levels iqra={iqra} />}</Bundled>
    </Scroll>
  );
}
