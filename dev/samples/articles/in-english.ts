import type { ArticleKind } from '@sesafar/rules';
import type { SampleArticle } from './sample-article';

export const inEnglish: Record<ArticleKind, SampleArticle[]> = {
  article: [
    {
      language: 'en',
      title: 'Quad, triple or double: choosing a room',
      summary: 'What the three prices of a package mean, and who you will share with.',
      cover: 'room-makkah-day',
      daysAgo: 3,
      body: `A package's lowest price is nearly always for a **quad**: four beds in one room. The flight, the hotel and the meals are the same whichever room you take.

| Room | Beds | Suits |
| --- | --- | --- |
| Quad | 4 | Someone going alone, or a family of four |
| Triple | 3 | Two parents and a grown child |
| Double | 2 | A couple, or an elder with a carer |

## Who takes the other beds

Beds that your party leaves free go to other pilgrims of the same sex. So a husband and wife who book a quad sleep in different rooms.

> If a parent needs help at night, pay for the room that keeps you together before you pay for another star.`,
    },
    {
      language: 'en',
      title: 'Before you pay a deposit',
      summary: 'Five things that a trustworthy agency can tell you in writing.',
      cover: 'skyline-day',
      daysAgo: 9,
      body: `Ask for these before any money moves:

1. **The licence.** The agency itself holds one as an umrah organiser.
2. **The date** on which you leave.
3. **The flight:** the airline, and a ticket home.
4. **The hotels,** by name, in both cities.
5. **The visa,** and who arranges it.

Then read when the balance falls due and what cancelling costs. A price far below everyone else's is a reason for more questions.`,
    },
  ],
  news: [
    {
      language: 'en',
      title: 'Check your passport before you book',
      summary: 'It must be valid for six months after the trip ends.',
      cover: 'flight-night',
      daysAgo: 6,
      body: `An order that needs a passport is checked against the **last** day of the trip. If yours runs out less than six months after that, renew it first.

Make sure that the name is spelled as on your ticket, then add a clear photo of it under [Documents](/documents).`,
    },
  ],
  experience: [
    {
      language: 'en',
      title: 'An early morning at Uhud',
      summary: 'Go straight after Fajr, before the coaches and the heat.',
      cover: 'mountain-day',
      daysAgo: 12,
      body: `Mount Uhud lies about five kilometres north of the Prophet's Mosque, a short ride by taxi.

## The plan

1. Greet the martyrs at their cemetery, where Hamzah lies.
2. Walk up the Archers' Hill. It is low, but its stones are loose.
3. Read the story of the battle in Ali 'Imran, with the field in front of you.

Elders can see all of it from the level ground. Bring water and a hat.`,
    },
  ],
};
