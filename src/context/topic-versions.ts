import type {Topic} from '../storage/record-groups';
import {createEmitter} from '../utils/emitter';

export type TopicVersions = ReturnType<typeof createTopicVersions>;

/** Counts changes per topic. Tables are updated in place, so React cannot compare them. */
export function createTopicVersions() {
  const versions = new Map<Topic, number>();
  const {emit, subscribe} = createEmitter();
  return {
    subscribe,
    /** Returns a number that grows whenever one of `topics` changes. */
    getVersion: (topics: readonly Topic[]) =>
      topics.reduce((total, topic) => total + (versions.get(topic) ?? 0), 0),
    incrementVersions(topics: ReadonlySet<Topic>) {
      topics.forEach(topic =>
        versions.set(topic, (versions.get(topic) ?? 0) + 1),
      );
      emit();
    },
  };
}
