import { array, object, string, type InferType } from 'yup';

/** The server's configuration maps each version to a model id. */
export const RECOGNITION_MODEL_VERSIONS = ['stable', 'candidate'] as const;

export type RecognitionModelVersion = (typeof RECOGNITION_MODEL_VERSIONS)[number];

export interface Flags {
  recognitionModelVersion: RecognitionModelVersion;
  /** The templates that can be started. Plain strings, because a newer server can name one that the app lacks. */
  challengeTemplates: string[];
}

export const flagOverridesSchema = object({
  recognitionModelVersion: string().oneOf(RECOGNITION_MODEL_VERSIONS),
  challengeTemplates: array(string().required()),
});

export type FlagOverrides = InferType<typeof flagOverridesSchema>;
