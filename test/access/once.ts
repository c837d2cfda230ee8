import type { Scene } from './scene';

/** Makes a record when a row first asks for it, and gives the same one to the rest. */
export function once<Made>(make: (scene: Scene) => Promise<Made>): (scene: Scene) => Promise<Made> {
  const made = new WeakMap<Scene, Promise<Made>>();
  return (scene) => made.get(scene) ?? made.set(scene, make(scene)).get(scene)!;
}
