export const articleKinds = ['article', 'news', 'experience'] as const;
export type ArticleKind = (typeof articleKinds)[number];

export const videoKinds = ['live', 'guide', 'religious'] as const;
export type VideoKind = (typeof videoKinds)[number];

/** The app's own illustrations that can stand for a video in a list. */
export const videoScenes = ['kaaba', 'nabawi', 'skyline', 'mountain', 'flight', 'dates'] as const;
export type VideoScene = (typeof videoScenes)[number];

export const MAX_ARTICLE_LENGTH = 30_000;
export const MAX_SAVED_ARTICLES = 100;
export const MAX_VIDEOS = 100;
export const MAX_EMERGENCY_NUMBERS = 30;

const WORDS_A_MINUTE = 160;

export function readingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_A_MINUTE);
}
