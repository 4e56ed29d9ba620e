import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LicenseRow } from './LicenseRow';
import { NOTICES } from './notices';
import { type License, readLicenses } from './readLicenses';
import { useApp } from '../../components/app/useApp';
import { Chapter } from '../../ui/Chapter';
import { Passage } from '../../ui/Passage';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';

function Thanks() {
  return (
    <View style={styles.thanks}>
      <Passage
        title="With thanks"
        body="The pumpkins sing because many people shared their voices, their music and their work."
      />
      {NOTICES.map((chapter) => (
        <Chapter key={chapter.title} {...chapter} />
      ))}
      <Passage title="What the app is built with" body="Tap a name to read its license." />
    </View>
  );
}

export function LicensesScreen() {
  const { assets } = useApp().services;
  const [licenses, setLicenses] = useState<License[]>([]);
  useEffect(() => {
    readLicenses(assets).then(setLicenses, console.warn);
  }, [assets]);

  return (
    <Screen title="Licenses" scrolls={false}>
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        ListHeaderComponent={Thanks}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thanks: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.s },
});
