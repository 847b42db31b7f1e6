import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

/** The composer's text. The route's `question` parameter is appended to it, never sent. */
export function useDraft() {
  const router = useRouter();
  const { question } = useLocalSearchParams<{ question?: string }>();
  const [draft, setDraft] = useState('');
  const [appendedQuestion, setAppendedQuestion] = useState<string>();

  if (question !== appendedQuestion) {
    setAppendedQuestion(question);
    if (question && !draft.includes(question)) setDraft(`${draft}\n${question}`.trim());
  }

  // Clearing the parameter lets the same question arrive again later.
  useEffect(() => {
    if (question) router.setParams({ question: undefined });
  }, [router, question]);

  return [draft, setDraft] as const;
}
