import { z } from 'zod';
import { articleKinds, bareCode, languages, MAX_ARTICLE_LENGTH, videoKinds, videoScenes } from '@sesafar/rules';
import { id, ifStated, instant, line, optionalText, problem, rupiah, text, typedMoment } from './fields';

export const articleText = z.object({
  kind: z.enum(articleKinds),
  /** A new article is in Indonesian unless it says. */
  language: z.enum(languages).optional(),
  title: line(150),
  summary: optionalText(240).optional(),
  /** Markdown. */
  body: text(MAX_ARTICLE_LENGTH),
});

export const articleDetails = articleText.extend({
  coverKey: id.nullish(),
  /** Without it the article is a draft. With one in the future, it appears then. */
  publishedAt: typedMoment.nullish(),
});

export const articleCard = z.object({
  id: z.string(),
  kind: z.enum(articleKinds),
  language: z.enum(languages),
  title: z.string(),
  summary: z.string(),
  /** For `getArticleCover`. */
  coverKey: z.string().nullable(),
  /** The cover's ThumbHash, in base64. */
  placeholder: z.string().nullable(),
  readingMinutes: z.number(),
  publishedAt: instant.nullable(),
});
export type ArticleCard = z.output<typeof articleCard>;

export const article = articleCard.extend({ body: z.string() });
export type Article = z.output<typeof article>;

export const videoDetails = z.object({
  kind: z.enum(videoKinds),
  title: line(150),
  // However it is encoded, a browser reads ".." in a path as a step up.
  sourceId: line(200).refine((sourceId) => !/^\.+$/.test(sourceId), problem('characters')),
  description: optionalText(500).default(''),
  scene: z.enum(videoScenes).default('kaaba'),
});

export const video = videoDetails.extend({
  id: z.string(),
  title: z.string(),
  sourceId: z.string(),
  /** Null while the server has no player address. */
  playerUrl: z.string().nullable(),
});
export type Video = z.output<typeof video>;

export const emergencyNumberDetails = z.object({
  name: z.record(z.enum(languages), line(80)),
  /** Exactly what is dialled, since a short code has no country. */
  number: z
    .string()
    .max(40)
    .overwrite((typed) => bareCode(typed).replace(/[().]/g, ''))
    .refine((number) => /^\+?\d{3,15}$/.test(number), problem('phone')),
  /** For danger to life. These come first, in red. */
  urgent: z.boolean().default(false),
});

export const emergencyNumber = emergencyNumberDetails.extend({
  id: z.string(),
  name: z.record(z.enum(languages), z.string()),
});
export type EmergencyNumber = z.output<typeof emergencyNumber>;

/** The bounds catch a digit too few or too many. */
export const typedRates = z.object({ idrPerSar: rupiah(1000, 20_000), idrPerUsd: ifStated(rupiah(5000, 75_000)) });

export const exchangeRate = z.object({ date: z.string(), idrPerSar: z.number(), idrPerUsd: z.number() });
export type ExchangeRate = z.output<typeof exchangeRate>;
