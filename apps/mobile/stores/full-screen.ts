import { create } from 'zustand';

/** True while something, such as a video, has the whole window. */
export const useFullScreen = create(() => false);
