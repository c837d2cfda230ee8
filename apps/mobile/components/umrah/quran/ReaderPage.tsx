import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page } from '@/components/ui';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { PlayerBar } from '@/components/umrah/recitation/PlayerBar';
import { SavingSheet } from '@/components/umrah/recitation/SavingSheet';
import { JumpDialog, type JumpTarget } from './JumpDialog';
import { ReadingOptions } from './ReadingOptions';
import { useReadingLook } from './use-reading-look';

interface ReaderPageProps {
  title: string;
  /** Those on the screen, which can be saved from here. */
  surahs: number[];
  jump: JumpTarget;
  /** Opens the same place by pages, or by ayahs. */
  onOtherView: () => void;
  children: (openSaving: () => void) => ReactNode;
}

/** What the two views of the Quran share. */
export function ReaderPage({ title, surahs, jump, onOtherView, children }: ReaderPageProps): ReactElement {
  const { t } = useTranslation('quran');
  const [open, setOpen] = useState<'options' | 'jump' | 'saving'>();
  const close = (): void => setOpen(undefined);
  const openSaving = (): void => setOpen('saving');
  return (
    <Page
      worksOffline
      scroll={false}
      ground={useReadingLook().ground}
      title={title}
      back="/umrah/quran"
      actions={
        <>
          <IconButton icon="text" label={t('options.title')} onPress={() => setOpen('options')} />
          <IconButton icon="search" label={jump.title} onPress={() => setOpen('jump')} />
        </>
      }
    >
      <KeepAwake />
      {children(openSaving)}
      <PlayerBar />
      {open === 'options' && <ReadingOptions onOtherView={onOtherView} onSave={openSaving} onClose={close} />}
      {open === 'jump' && <JumpDialog {...jump} onClose={close} />}
      {open === 'saving' && <SavingSheet open={surahs} onClose={close} />}
    </Page>
  );
}
