import { Row, RowGroup, Screen, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export default function PrivacyScreen() {
  const { title, headline, sections } = useAppearance().words.settings.privacy;
  return (
    <Screen title={title}>
      <Txt role="heading" size="title" ink="accentInk">
        {headline}
      </Txt>
      <RowGroup>
        {sections.map((section) => (
          <Row key={section.title} title={section.title} help={section.body} />
        ))}
      </RowGroup>
    </Screen>
  );
}
