import type { Surah } from '@sesafar/companion';
import { asciiDigits } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';

interface JumpDialogProps {
  surah: Surah;
  onJump: (ayah: number) => void;
  onClose: () => void;
}

export function JumpDialog({ surah, onJump, onClose }: JumpDialogProps): ReactElement {
  const { t } = useTranslation('quran');
  const range = { name: surah.name[useLanguage()], last: surah.ayahCount };
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();
  const jump = (): void => {
    const ayah = surah.ayahs[Number(asciiDigits(typed)) - 1];
    if (!ayah) return setRefused(typed);
    onJump(ayah.number);
    onClose();
  };
  return (
    <Dialog
      visible
      title={t('jump.title')}
      onClose={onClose}
      footer={<Button label={t('jump.action')} onPress={jump} />}
    >
      <TextField
        autoFocus
        inputMode="numeric"
        label={t('jump.label', range)}
        error={refused === typed ? t('nothing.pastEnd', range) : undefined}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={jump}
      />
    </Dialog>
  );
}
