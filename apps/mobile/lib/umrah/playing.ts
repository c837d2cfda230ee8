import { AccessibilityInfo } from 'react-native';
import { type AyahRef, isSameAyah } from '@sesafar/companion';
import { usePlaying } from '@/stores/recitation';

const TIMES = { off: 1, thrice: 3, ayah: Infinity, all: 1 };

export function playAt(index: number, timesHeard = 0): void {
  usePlaying.setState(({ turn }) => ({ index, timesHeard, turn: turn + 1, status: 'playing' }));
}

export function play(list: AyahRef[], from?: AyahRef): void {
  usePlaying.setState({ list });
  playAt(
    Math.max(
      0,
      list.findIndex((ayah) => isSameAyah(from, ayah)),
    ),
  );
}

export function stopPlaying(): void {
  usePlaying.setState({ list: [] });
}

/** An ayah has ended: it plays again, or the next does, or that was all. */
export function playOn(): void {
  const { list, index, timesHeard, repeat } = usePlaying.getState();
  if (timesHeard + 1 < TIMES[repeat]) playAt(index, timesHeard + 1);
  else if (index + 1 < list.length || repeat === 'all') playAt((index + 1) % list.length);
  else stopPlaying();
}

/** Scrolls to what is being heard: smoothly, unless the device asks for less motion. */
export function followAlong(scroll: (animated: boolean) => unknown): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => scroll(!reduced));
}
