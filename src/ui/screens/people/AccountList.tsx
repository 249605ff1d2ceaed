import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../../app';
import { createSearchMatcher } from '../../../app/formatting';
import type { Account } from '../../../protocol/generated';
import { Badge, MessageView, RowGroup, SearchField, ValueRow } from '../../components';

const MAX_UNSEARCHED_ACCOUNT_COUNT = 8;
const MAX_DISPLAYED_ACCOUNT_COUNT = 100;

interface AccountListProps<Item extends Account> {
  readonly accounts: readonly Item[];
  readonly formatRoleText: (account: Item) => string;
  readonly onPress: (account: Item) => void;
}

export function AccountList<Item extends Account>({
  accounts,
  formatRoleText,
  onPress,
}: AccountListProps<Item>): ReactElement {
  const currentUser = useCurrentUser();
  const [query, setQuery] = useState('');
  const isMatch = createSearchMatcher(query);
  const matches = accounts.filter((account) =>
    isMatch(`${account.displayName} ${account.email} ${formatRoleText(account)}`),
  );
  const note =
    matches.length > MAX_DISPLAYED_ACCOUNT_COUNT
      ? `Showing the first ${MAX_DISPLAYED_ACCOUNT_COUNT}. Search to find the others.`
      : undefined;
  return (
    <>
      {(accounts.length > MAX_UNSEARCHED_ACCOUNT_COUNT || query !== '') && (
        <SearchField
          label="Search people"
          placeholder="Search by name, email or role"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowGroup title={`People · ${matches.length}`} note={note}>
        {matches.slice(0, MAX_DISPLAYED_ACCOUNT_COUNT).map((account) => (
          <ValueRow
            key={account.id}
            label={account.displayName}
            description={formatRoleText(account)}
            trailing={account.id === currentUser.id && <Badge label="You" />}
            onPress={() => onPress(account)}
          />
        ))}
        {matches.length === 0 && <MessageView isCompact kind="empty" title="Nobody matches your search" />}
      </RowGroup>
    </>
  );
}
