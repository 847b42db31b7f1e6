import { array, object, string, type ObjectSchema } from 'yup';
import { CHALLENGE_TEMPLATES } from '../challenges/challenge.ts';
import { DEFAULT_FLAGS } from './default-flags.ts';

/** The server's configuration maps each version to a model id. */
const RECOGNITION_MODEL_VERSIONS = ['stable', 'candidate'] as const;

export type RecognitionModelVersion = (typeof RECOGNITION_MODEL_VERSIONS)[number];

export interface Flags {
  recognitionModelVersion: RecognitionModelVersion;
  /** The templates that the app offers. Plain strings, because a newer server can name one that the app lacks. */
  challengeTemplates: string[];
}

/** Casts a partial set of overrides to complete flags, and rejects an unknown flag or value. */
export const flagsSchema: ObjectSchema<Flags> = object({
  recognitionModelVersion: string()
    .oneOf(RECOGNITION_MODEL_VERSIONS)
    .default(DEFAULT_FLAGS.recognitionModelVersion),
  challengeTemplates: array(string().oneOf<string>(CHALLENGE_TEMPLATES).required()).default(
    DEFAULT_FLAGS.challengeTemplates,
  ),
}).exact('${path} has unknown flags: ${properties}');
