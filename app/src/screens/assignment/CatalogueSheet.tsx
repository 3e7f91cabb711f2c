import type { ServiceCatalogItem } from '@social-care-shift/core';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { BlankSlate, Icon, SearchField, Sheet, Text, ToneChip, Touchable } from '../../components';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { search } from '../../utils/search';
import { describeItem } from './services.view';

interface ListProps {
  catalogue: readonly ServiceCatalogItem[];
  recordedCodes: readonly string[];
  onPick: (item: ServiceCatalogItem) => unknown;
}

export function CatalogueSheet({
  onClose,
  ...list
}: ListProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet tall title={t('assignment.services.add')} onClose={onClose}>
      <SearchableList {...list} />
    </Sheet>
  );
}

function SearchableList({ catalogue, recordedCodes, onPick }: ListProps): ReactNode {
  const styles = useStyles(stylesFor);
  const [query, setQuery] = useState('');
  const blank = catalogue.length === 0 ? 'empty' : 'noMatch';

  function renderItem({ item }: { item: ServiceCatalogItem }) {
    const recorded = recordedCodes.includes(item.code);
    return (
      <Touchable disabled={recorded} onPress={() => onPick(item)} style={styles.row}>
        <View style={styles.texts}>
          <Text>{item.label}</Text>
          <Text variant="secondary" color="muted">
            {describeItem(item)}
          </Text>
        </View>
        {recorded ? (
          <ToneChip tone="green" label={t('assignment.catalogue.recorded')} />
        ) : (
          <Icon icon={Plus} color="accent" />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <SearchField
        label={t('assignment.catalogue.search')}
        value={query}
        onChangeText={setQuery}
        enterKeyHint="search"
      />
      <FlatList
        data={search(catalogue, query, ({ code, label }) => `${code} ${label}`)}
        keyExtractor={({ code }) => code}
        renderItem={renderItem}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={
          <BlankSlate
            icon={SearchX}
            title={t(`assignment.catalogue.${blank}`)}
            message={t(`assignment.catalogue.${blank}Hint`)}
          />
        }
      />
    </>
  );
}

const Hairline = (): ReactNode => <Divider bold />;

const stylesFor = ({ space, target }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: target.main,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.sm,
    },
    texts: { flex: 1 },
  });
