import { type Drill, type Lesson, loadIqra } from '@sesafar/companion';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBundled } from '@/hooks/use-bundled';
import { setPrefs } from '@/stores/local-prefs';

export type Iqra = Awaited<ReturnType<typeof loadIqra>>;

export interface OpenLesson {
  lesson: Lesson;
  next?: Lesson;
  drills: Drill[];
  selfCheck: Iqra['selfCheck'];
}

export function useIqra(): UseQueryResult<Iqra> {
  return useBundled(['iqra'], loadIqra);
}

export function useLesson(id: string): UseQueryResult<OpenLesson | null> {
  return useBundled(['lesson', id], async () => {
    const { lessons, drillsOf, selfCheck } = await loadIqra();
    const index = lessons.findIndex((lesson) => lesson.id === id);
    const lesson = lessons[index];
    return lesson ? { lesson, next: lessons[index + 1], drills: await drillsOf(lesson), selfCheck } : null;
  });
}

export function rememberLesson({ id, level }: Lesson): void {
  setPrefs({ iqraLesson: id, iqraLevel: level });
}

export function passLesson({ lesson, next = lesson }: OpenLesson): void {
  setPrefs(({ passedLessons }) => ({ passedLessons: [...new Set([...passedLessons, lesson.id])] }));
  rememberLesson(next);
}
