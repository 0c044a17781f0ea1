import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LESSON_MS, LESSON_TOPIC_MS, LESSON_TOPICS, lessonCues } from '@src/core/lesson/lesson';

import { drawingFiles } from './drawings';
import { block, constants, enumeration, swiftFile, type GeneratedFile } from './swiftSource';
import { textFiles } from './texts';

const WATCH_APP = 'targets/watch';

const wordsInWatchApp = (): Set<string> =>
  new Set(
    readdirSync(WATCH_APP, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.swift') && !/^Core|Generated/.test(file))
      .flatMap((file) => readFileSync(join(WATCH_APP, file), 'utf8').split(/\W+/)),
  );

const lessonFile = (): GeneratedFile =>
  swiftFile(`${WATCH_APP}/Models/Generated/Lesson.swift`, [
    enumeration('LessonTopic', LESSON_TOPICS),
    constants('Lesson', { topicMs: LESSON_TOPIC_MS, totalMs: LESSON_MS }),
    block('extension Lesson', [
      'static let cues: [Cue] = [',
      ...lessonCues('strong').map(
        ({ kind, atMs, staleAtMs, strengthPercent }) =>
          `  Cue(kind: .${kind}, atMs: ${atMs}, staleAtMs: ${staleAtMs}, strengthPercent: ${strengthPercent}),`,
      ),
      ']',
    ]),
  ]);

/** What the watch says and draws. A string is generated once Swift code names it. */
export const presentationFiles = (): GeneratedFile[] => {
  const words = wordsInWatchApp();
  return [...textFiles((name) => words.has(name)), ...drawingFiles(), lessonFile()];
};
