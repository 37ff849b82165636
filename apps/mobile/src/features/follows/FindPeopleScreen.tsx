import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { UserSearchResults } from '../../components/people/UserSearchResults';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/search/SearchBox';
import { spacing } from '../../ui/theme';

export function FindPeopleScreen() {
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <BackHeader title="Find people" />
      <SearchBox autoFocus label="Search by handle" onSearch={setSearchText} style={styles.field} />
      <UserSearchResults searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.screenMargin, marginBottom: 8 } });
