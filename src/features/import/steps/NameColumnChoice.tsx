import { useObservable, useValue } from '@legendapp/state/react';
import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { SwitchRow } from '@/components/menus/SwitchRow';
import { ChoicePrompt } from '@/features/import/steps/ChoicePrompt';
import type { UnknownNameColumnError } from '@/systems/import/ImportErrors';
import { formatExcerpt } from '@/systems/import/table/CellExcerpts';
import type { TableChoices } from '@/systems/import/table/TableDraft';
import { joinDetails } from '@/utils/formatText';

interface NameColumnChoiceProps {
  error: UnknownNameColumnError;
  onChoose(choices: TableChoices): void;
}

export function NameColumnChoice({ error, onChoose }: NameColumnChoiceProps) {
  const hasHeader$ = useObservable(true);
  const hasHeader = useValue(hasHeader$);
  return (
    <>
      <ChoicePrompt error={error} instruction="Tap the one to use." />
      <MenuGroup>
        <SwitchRow
          label="The first row has headings"
          isChecked={hasHeader}
          onChange={(isChecked) => hasHeader$.set(isChecked)}
        />
      </MenuGroup>
      <MenuGroup>
        {error.columns.map(({ index, header, examples }) => (
          <MenuRow
            key={index}
            label={hasHeader && header !== '' ? formatExcerpt(header) : `Column ${index + 1}`}
            detail={formatExcerpt(joinDetails(!hasHeader && header, ...examples)) || 'Empty'}
            onPress={() => onChoose({ nameColumn: { index, hasHeader } })}
          />
        ))}
      </MenuGroup>
    </>
  );
}
