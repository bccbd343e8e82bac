import type { DictionaryEntryFields } from '@/systems/dictionary/DictionaryEntrySchema';
import { deduplicateEntryFields } from '@/systems/dictionary/EntryFields';
import { foldName } from '@/systems/dictionary/EntryRows';
import type { DraftMarker, ImportDraft } from '@/systems/import/ImportDraft';
import { InvalidRowError } from '@/systems/import/ImportErrors';
import { MAX_LONG_TEXT_LENGTH } from '@/systems/validation/TextSchemas';
import { formatNumber } from '@/utils/formatText';
import { memoizeByKey } from '@/utils/memoizeByKey';

export type Sighting = Pick<
  DraftMarker,
  'lat' | 'lon' | 'notes' | 'accuracyM' | 'elevationM' | 'visibility' | 'observedAt'
>;

/** What one valid row says about its plant. */
export interface RowDetails
  extends Pick<DictionaryEntryFields, 'commonNames' | 'family' | 'description'> {
  plantNotes: string | null;
  sighting: Sighting | null;
}

interface PlantGroup
  extends Pick<DictionaryEntryFields, 'scientificName' | 'family' | 'description'> {
  entryIndex: number;
  commonNames: Set<string>;
  notes: Set<string>;
  /** The length of `notes` with a line break after each. */
  notesLength: number;
}

function addNotes(group: PlantGroup, notes: string): void {
  if (group.notes.has(notes)) {
    return;
  }
  if (group.notesLength + notes.length > MAX_LONG_TEXT_LENGTH) {
    throw new InvalidRowError(
      `This plant’s notes add up to more than ${formatNumber(MAX_LONG_TEXT_LENGTH)} characters.`
    );
  }
  group.notes.add(notes);
  group.notesLength += notes.length + 1;
}

function buildEntry({ scientificName, commonNames, family, description }: PlantGroup) {
  return deduplicateEntryFields<DictionaryEntryFields>({
    scientificName,
    commonNames: [...commonNames],
    family,
    description,
    habitat: null,
    bloomMonths: [],
  });
}

/** Copies each field, which on Hermes is several times faster than a spread. */
function buildMarker(group: PlantGroup, sighting: Sighting): DraftMarker {
  return {
    kind: 'sighting',
    title: group.scientificName,
    entryIndex: group.entryIndex,
    pictureIndex: null,
    placeLabel: null,
    lat: sighting.lat,
    lon: sighting.lon,
    notes: sighting.notes,
    accuracyM: sighting.accuracyM,
    elevationM: sighting.elevationM,
    visibility: sighting.visibility,
    observedAt: sighting.observedAt,
  };
}

/** Merges the rows of each plant: common names and notes add up, and the first other text stays. */
export class DraftBuilder {
  private readonly groups = new Map<string, PlantGroup>();
  private readonly markers: DraftMarker[] = [];
  private readonly getGroup = memoizeByKey((name: string) => this.findOrCreateGroup(name));

  addRow(scientificName: string, details: RowDetails): void {
    const group = this.getGroup(scientificName);
    if (details.plantNotes !== null) {
      addNotes(group, details.plantNotes);
    }
    group.family ??= details.family;
    group.description ??= details.description;
    for (const commonName of details.commonNames) {
      group.commonNames.add(commonName);
    }
    if (details.sighting) {
      this.markers.push(buildMarker(group, details.sighting));
    }
  }

  buildRecords(): Pick<ImportDraft, 'entries' | 'plants' | 'markers'> {
    const groups = [...this.groups.values()];
    return {
      entries: groups.map(buildEntry),
      plants: groups.map(({ entryIndex, notes }) => ({
        entryIndex,
        notes: [...notes].join('\n') || null,
      })),
      markers: this.markers,
    };
  }

  private findOrCreateGroup(scientificName: string): PlantGroup {
    const normalizedName = foldName(scientificName);
    const group = this.groups.get(normalizedName) ?? {
      entryIndex: this.groups.size,
      scientificName,
      family: null,
      description: null,
      commonNames: new Set(),
      notes: new Set(),
      notesLength: 0,
    };
    this.groups.set(normalizedName, group);
    return group;
  }
}
