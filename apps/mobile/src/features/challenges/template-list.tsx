import type { Challenge } from '@food-journal/core';
import { useRouter } from 'expo-router';
import { Button } from '../../ui/button.tsx';
import { ListRow, ListSection } from '../../ui/list.tsx';
import { useOfferedTemplates } from './data/use-offered-templates.ts';
import { TEMPLATE_APPEARANCES } from './templates.ts';

/** The offered templates that have no active challenge. */
export function TemplateList({ activeChallenges }: { activeChallenges: Challenge[] }) {
  const router = useRouter();
  const templates = useOfferedTemplates().filter(
    (template) => !activeChallenges.some((challenge) => challenge.template === template),
  );
  if (templates.length === 0) return null;

  return (
    <ListSection title={activeChallenges.length === 0 ? 'Choose one to start' : 'Try another'}>
      {templates.map((template) => {
        const { name, summary, icon, tone } = TEMPLATE_APPEARANCES[template];
        return (
          <ListRow
            key={template}
            title={name}
            subtitle={summary}
            icon={icon}
            tone={tone}
            trailing={
              <Button
                label="Start"
                aria-label={`Start ${name}`}
                variant="secondary"
                size="small"
                onPress={() => router.push({ pathname: '/start-challenge', params: { template } })}
              />
            }
          />
        );
      })}
    </ListSection>
  );
}
