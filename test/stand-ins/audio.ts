type Listener = (status: object) => void;

/** The phone's speaker: every address that it was given, and whether it is sounding. */
export const speaker = { played: [] as string[], sounding: false, report: undefined as Listener | undefined };

export function resetSpeaker(): void {
  Object.assign(speaker, { played: [], sounding: false, report: undefined });
}

const player = {
  replace: ({ uri }: { uri: string }) => void speaker.played.push(uri),
  play: () => void (speaker.sounding = true),
  pause: () => void (speaker.sounding = false),
  addListener(_event: string, listener: Listener) {
    speaker.report = listener;
    return { remove: () => void Object.assign(speaker, { sounding: false, report: undefined }) };
  },
};

/** @public Stands in for expo-audio. */
export const audio = { useAudioPlayer: () => player, setAudioModeAsync: async () => undefined };
