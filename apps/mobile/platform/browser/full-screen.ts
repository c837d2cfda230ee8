import type { TakeFullScreen } from '../types/video';

export const takeFullScreen: TakeFullScreen = (onBack) => {
  const listening = new AbortController();
  document.addEventListener('fullscreenchange', () => document.fullscreenElement ?? onBack(), listening);
  document.addEventListener('keydown', ({ key }) => key === 'Escape' && onBack(), listening);
  // Where the browser has none, as on an iPhone, or refuses it, the video still fills the window.
  if (document.fullscreenEnabled) document.documentElement.requestFullscreen().catch(() => undefined);
  return () => {
    listening.abort();
    if (document.fullscreenElement) void document.exitFullscreen();
  };
};
