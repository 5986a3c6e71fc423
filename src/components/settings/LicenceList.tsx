import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Sheet, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space } from '@/theme';
import licences from '../../../assets/licences.generated.json';

export function LicenceList() {
  const { intro } = useAppearance().words.settings.licences;
  const [chosen, setChosen] = useState<(typeof licences.packages)[number] | null>(null);
  return (
    <>
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <Row title={item.name} onPress={() => setChosen(item)} />}
        ListHeaderComponent={
          <Txt ink="softInk" style={styles.intro}>
            {intro}
          </Txt>
        }
      />
      {chosen && (
        <Sheet isOpen title={chosen.name} onClose={() => setChosen(null)}>
          <Txt size="small" ink="softInk">
            {`${chosen.copyright}\n\n${licences.texts[chosen.text]}`.trim()}
          </Txt>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ intro: { padding: space.md } });
