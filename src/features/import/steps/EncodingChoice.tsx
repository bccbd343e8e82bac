import { MenuGroup } from '@/components/menus/MenuGroup';
import { MenuRow } from '@/components/menus/MenuRow';
import { ChoicePrompt } from '@/features/import/steps/ChoicePrompt';
import type { UndecodedCellError } from '@/systems/import/ImportErrors';
import { formatNonAsciiExcerpt } from '@/systems/import/table/CellExcerpts';
import type { TableChoices } from '@/systems/import/table/TableDraft';

interface EncodingChoiceProps {
  error: UndecodedCellError;
  onChoose(choices: TableChoices): void;
}

export function EncodingChoice({ error, onChoose }: EncodingChoiceProps) {
  return (
    <>
      <ChoicePrompt error={error} instruction="Tap the one that reads correctly." />
      <MenuGroup>
        {error.previews.map(({ encoding, label, text }) => (
          <MenuRow
            key={encoding}
            label={label}
            detail={formatNonAsciiExcerpt(text)}
            onPress={() => onChoose({ encoding })}
          />
        ))}
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          label="None of these"
          detail="Skip the rows that can’t be read"
          onPress={() => onChoose({ shouldSkipUndecodedRows: true })}
        />
      </MenuGroup>
    </>
  );
}
