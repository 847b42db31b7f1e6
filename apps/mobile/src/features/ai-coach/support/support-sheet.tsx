import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';

const HELPLINES = [
  { title: 'Samaritans', subtitle: 'Call 116 123 · UK and Ireland', icon: Phone, url: 'tel:116123' },
  { title: '988 Lifeline', subtitle: 'Call or text 988 · US and Canada', icon: Phone, url: 'tel:988' },
  {
    title: 'Find a Helpline',
    subtitle: 'findahelpline.com · Worldwide',
    icon: Globe,
    url: 'https://findahelpline.com',
  },
  {
    title: 'Beat, for worries about eating',
    subtitle: 'beateatingdisorders.org.uk · UK',
    icon: Globe,
    url: 'https://www.beateatingdisorders.org.uk',
  },
];

export function SupportSheet() {
  const { openUrl } = useDependencies();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openHelpline(url: string) {
    openUrl(url).catch(() => setHasOpenFailed(true));
  }

  return (
    <Sheet title="Talk to someone">
      <Text color="textSecondary">If you are in danger right now, call your local emergency number.</Text>
      {hasOpenFailed && (
        <Notice
          role="alert"
          tone="neutral"
          message="That didn’t open here. Use the number or address on another phone."
        />
      )}
      <ListSection footer="These helplines are free and confidential.">
        {HELPLINES.map(({ url, ...row }) => (
          <ListRow key={url} {...row} onPress={() => openHelpline(url)} />
        ))}
      </ListSection>
    </Sheet>
  );
}
