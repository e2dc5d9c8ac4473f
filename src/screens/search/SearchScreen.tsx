import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { QUERY_LIMIT } from '../../domain/search/query';
import { useShortcuts } from '../../platform/useShortcuts';
import { space } from '../../styles/theme';
import { useIsWide, useReadableWidth } from '../../styles/useTheme';
import { useParams } from '../navigate';
import type { Routes } from '../routes';
import { openRecord } from '../shared/openRecord';
import { Screen } from '../shared/Screen';
import { ResultList } from './ResultList';
import { EVERY_GROUP, useSearch } from './useSearch';

function Finder(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const navigation = useNavigation<NavigationProp<Routes, 'Search'>>();
  const [text, setText] = useState(useParams<'Search'>().q ?? '');
  const [extent, setExtent] = useState(EVERY_GROUP);
  const tooLong = text.length > QUERY_LIMIT;
  const results = useSearch({ ...extent, query: tooLong ? '' : text.trim() });
  const readable = useReadableWidth();
  const field = useRef<TextInput>(null);
  useShortcuts({ '$mod+k': () => field.current?.focus() }, useIsFocused());

  const change = (typed: string): void => {
    setText(typed);
    setExtent(EVERY_GROUP);
  };
  const clear = (): void => {
    change('');
    field.current?.focus();
  };
  // On a phone the key only puts the keyboard away.
  const openFirst = (): void => {
    const first = results?.query === text.trim() && results.groups[0]?.hits[0];
    if (wide && first) openRecord(first.type, first.record);
  };
  return (
    <>
      <Column style={[styles.top, readable]}>
        <SearchField
          ref={field}
          autoFocus
          label={t('searchAll.label')}
          value={text}
          onChange={change}
          onSubmitEditing={openFirst}
          // Browsers limit how often an address may change, so it follows when typing is over.
          onBlur={() => navigation.setParams({ q: text || undefined })}
        />
        {tooLong && (
          <Banner
            tone="bad"
            message={t('invalid.tooLong', { length: text.length, limit: QUERY_LIMIT })}
          />
        )}
      </Column>
      {!!results?.groups.length && <ResultList results={results} onExtend={setExtent} />}
      {results?.groups.length === 0 && (
        <Page>
          <EmptyState
            icon="search"
            message={t(results.query ? 'searchAll.nothing' : 'searchAll.intro', {
              query: results.query,
            })}
            action={
              results.query
                ? { kind: 'secondary', label: t('searchAll.clear'), onPress: clear }
                : undefined
            }
          />
        </Page>
      )}
    </>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('sections.Search')}>
      <Finder />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.md, paddingBottom: space.xs },
});
