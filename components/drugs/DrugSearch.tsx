import { useMemo, useState, type ReactNode } from 'react';
import { capitalised } from '../../core/allergies/wording';
import { MAX_NAME } from '../../core/api/fields';
import { identifyMedicine } from '../../core/drugs/medicine';
import type { Drug } from '../../core/drugs/schema';
import { searchDrugs } from '../../core/drugs/search';
import { fold } from '../../core/text/fold';
import { useWording } from '../../lib/wording';
import { Row, RowGroup, SearchField, Text } from '../kit';

const MAX_SHOWN = 8;

interface DrugSearchProps {
  onPick: (medicine: { name: string; rxcui: string | null }) => void;
  /** Leaves out the row that takes the text as it was typed. */
  listedOnly?: boolean;
}

/** What a brand holds; a generic name already says it. */
const detailOf = ({ name, ingredients }: Drug): string | undefined =>
  ingredients.every((ingredient) => name.includes(ingredient)) ? undefined : ingredients.join(' / ');

export function DrugSearch({ onPick, listedOnly }: DrugSearchProps): ReactNode {
  const { t, language } = useWording();
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const drugs = useMemo(() => searchDrugs(typed, language).slice(0, MAX_SHOWN), [typed, language]);
  const offersTyped = !listedOnly && typed !== '' && !drugs.some(({ name }) => fold(name) === fold(typed));
  const { complete, corrected } = identifyMedicine({ name: typed });
  // A whole label says more than the catalogue's name for it, such as "ER" or a salt, so it is offered first.
  const typedLeads = complete && !corrected && typed.includes(' ');

  const typedRow = offersTyped && (
    <Row
      icon="create-outline"
      title={t('allergies.drugs.useTyped', { name: typed })}
      detail={t(complete ? 'allergies.drugs.asTyped' : 'allergies.drugs.notListed')}
      onPress={() => onPick({ name: typed, rxcui: null })}
    />
  );

  return (
    <>
      <SearchField
        autoFocus
        label={t('allergies.drugs.search')}
        maxLength={MAX_NAME}
        value={query}
        onChange={setQuery}
      />
      {drugs.length === 0 && (
        <Text role="status" color="muted" className="px-1">
          {t(typed ? 'allergies.drugs.noMatch' : 'allergies.drugs.searchHint')}
        </Text>
      )}
      {(drugs.length > 0 || offersTyped) && (
        <RowGroup>
          {typedLeads && typedRow}
          {drugs.map((drug) => (
            <Row
              key={drug.name}
              title={capitalised(drug.name)}
              detail={detailOf(drug)}
              onPress={() => onPick({ name: capitalised(drug.name), rxcui: drug.rxcui })}
            />
          ))}
          {!typedLeads && typedRow}
        </RowGroup>
      )}
    </>
  );
}
