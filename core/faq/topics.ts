import type { Bilingual } from '../values/language';
import type { FaqEntry } from './api';

export interface Topic {
  name: Bilingual;
  entries: FaqEntry[];
}

/** Entries share a topic when its English name is the same. A topic stands where it first appears. */
export function byTopic(entries: FaqEntry[]): Topic[] {
  const topics = new Map<string, Topic>();
  for (const entry of entries) {
    const key = entry.topic.en.toLowerCase().replace(/\s+/g, ' ');
    const topic = topics.get(key) ?? { name: { ...entry.topic }, entries: [] };
    topic.name.hi ||= entry.topic.hi;
    topic.entries.push(entry);
    topics.set(key, topic);
  }
  return [...topics.values()];
}
