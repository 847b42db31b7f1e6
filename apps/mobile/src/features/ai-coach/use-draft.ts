import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useMessageDraft } from '../account/scope/use-message-draft.ts';

/** The composer's text. The route's `question` parameter is appended to it, never sent. */
export function useDraft() {
  const router = useRouter();
  const { question } = useLocalSearchParams<{ question?: string }>();
  const [draft, changeDraft] = useMessageDraft('ai-coach');

  const appendQuestion = useEffectEvent((text: string) => {
    if (!draft.includes(text)) changeDraft(`${draft}\n${text}`.trim());
    // Clearing the parameter lets the same question arrive again later.
    router.setParams({ question: undefined });
  });

  useEffect(() => {
    if (question) appendQuestion(question);
  }, [question]);

  return [draft, changeDraft] as const;
}
