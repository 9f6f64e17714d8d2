import { useWatch, type UseFormReturn } from 'react-hook-form';
import { listRecentClientNames } from '../../database/cases';
import { normaliseSearchText, parseSearchTerms } from '../../database/searchText';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { FilterPill, PillRow } from '../common';
import type { CaseFormValues } from './caseFormValues';

const RECENT_CLIENT_COUNT = 300;
const MAX_SUGGESTION_COUNT = 4;

/** Offers the names of earlier clients that match the text typed in `clientName`. */
export function ClientSuggestions({ form }: { form: UseFormReturn<CaseFormValues> }) {
  const typedName = useWatch({ control: form.control, name: 'clientName' });
  const clients = useLocalQuery(['recentClients'], async database => {
    const names = await listRecentClientNames(database, RECENT_CLIENT_COUNT);
    return names.map(name => ({ name, searchText: normaliseSearchText(name) }));
  });
  const searchTerms = parseSearchTerms(typedName);
  if (!clients || searchTerms.length === 0 || clients.some(({ name }) => name === typedName)) {
    return null;
  }
  const suggestions = clients
    .filter(({ searchText }) => searchTerms.every(term => searchText.includes(term)))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <PillRow>
      {suggestions.map(({ name }) => (
        <FilterPill
          key={name}
          icon="history"
          label={name}
          onPress={() => form.setValue('clientName', name, { shouldDirty: true })}
        />
      ))}
    </PillRow>
  );
}
