import { useIsFocused } from '@react-navigation/native';
import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ContentWidth, IconButton, OnOlive, Row, Text } from '@/components/ui';
import { KeepAwake } from '@/components/umrah/KeepAwake';
import { useOnline } from '@/hooks/use-online';
import { dotted } from '@/lib/figures';
import { playAt, stopPlaying } from '@/lib/umrah/playing';
import { repeats, usePlaying, useRecitation } from '@/stores/recitation';
import { Reciter } from './Reciter';

const mainIcons = { playing: 'pause', paused: 'play', failed: 'refresh' } as const;
const stopOnLeaving = () => (): void => usePlaying.setState({ list: [], repeat: 'off' });

/** The foot of a screen that can play. It shows while something does, and leaving the screen stops the sound. */
export function PlayerBar(): ReactElement | null {
  const { t } = useTranslation('recitation');
  const { list, index, turn, status, repeat } = usePlaying();
  const reciter = useRecitation((kept) => kept.reciter);
  const online = useOnline();
  const isFocused = useIsFocused();
  useFocusEffect(stopOnLeaving);
  const ayah = list[index];
  if (!ayah || !isFocused) return null;

  const name = `${ayah.surah}:${ayah.ayah}`;
  const nextRepeat = repeats[repeats.indexOf(repeat) + 1] ?? 'off';
  const pressMain = (): void =>
    status === 'failed' ? playAt(index) : usePlaying.setState({ status: status === 'playing' ? 'paused' : 'playing' });
  return (
    <Column ground="olive" role="group" aria-label={t('title')}>
      <KeepAwake />
      {status !== 'failed' && <Reciter ayah={ayah} turn={turn} paused={status === 'paused'} />}
      <OnOlive value>
        <ContentWidth paddingX="lg" paddingY="sm" gap="xs">
          {status === 'failed' ? (
            <Text role="alert" variant="label" tone="cream" align="center" maxScale={1.3}>
              {t(online ? 'failed' : 'notSaved', { ayah: name })}
            </Text>
          ) : (
            <Text variant="label" tone="inverse" align="center" maxScale={1.3}>
              {dotted(t('ayah', { ayah: name }), repeat === 'off' ? reciter : t(`repeats.${repeat}`))}
            </Text>
          )}
          <Row justify="center" gap="md">
            <IconButton
              icon="repeat"
              variant={repeat === 'off' ? 'plain' : 'white'}
              label={t(`repeats.${nextRepeat}`)}
              onPress={() => usePlaying.setState({ repeat: nextRepeat })}
            />
            <IconButton icon="play-skip-back" label={t('previous')} onPress={() => playAt(Math.max(0, index - 1))} />
            <IconButton variant="cream" icon={mainIcons[status]} label={t(`main.${status}`)} onPress={pressMain} />
            <IconButton
              icon="play-skip-forward"
              label={t('next')}
              disabled={index === list.length - 1}
              onPress={() => playAt(index + 1)}
            />
            <IconButton icon="close" label={t('stop')} onPress={stopPlaying} />
          </Row>
        </ContentWidth>
      </OnOlive>
    </Column>
  );
}
