import Papa from 'papaparse';
import type { DictionaryEntryInput } from '@/systems/dictionary/DictionaryEntrySchema';

const ENTRY_TABLE = `scientificName|commonNames|family|bloomMonths|habitat|description
Achillea millefolium|common yarrow|Asteraceae|5,6,7,8,9|Meadows and roadsides|Flat clusters of small white heads above feathery, aromatic leaves.
Anaphalis margaritacea|pearly everlasting|Asteraceae|7,8,9|Dry open slopes|Papery white bracts around yellow centres. The leaves are woolly beneath.
Aquilegia formosa|western columbine,crimson columbine|Ranunculaceae|5,6,7,8|Moist meadows and stream banks|Nodding red and yellow flowers with five straight spurs, visited by hummingbirds.
Asarum caudatum|western wild ginger|Aristolochiaceae|4,5,6|Shady, moist forest|Purple-brown flowers with three long tails lie under heart-shaped leaves.
Balsamorhiza deltoidea|deltoid balsamroot|Asteraceae|4,5,6|Grassy slopes and prairies|Large yellow heads above triangular basal leaves.
Calypso bulbosa|fairy slipper,calypso orchid|Orchidaceae|4,5,6|Mossy conifer forest|One pink slipper-shaped flower above a single leaf. It rarely survives transplanting.
Camassia quamash|common camas|Asparagaceae|4,5,6|Meadows that are wet in spring|Racemes of blue flowers with six narrow tepals, from a bulb.
Campanula rotundifolia|harebell|Campanulaceae|6,7,8,9|Rocky slopes and cliffs|Blue bells on wiry stems. Only the basal leaves are round.
Castilleja miniata|giant red paintbrush|Orobanchaceae|5,6,7,8,9|Mountain meadows|Scarlet bracts surround slender green flowers. It draws on its neighbours' roots.
Chamaenerion angustifolium|fireweed,rosebay willowherb|Onagraceae|6,7,8,9|Burns and clearings|Tall spikes of four-petalled magenta flowers that open from the bottom up.
Cornus unalaschkensis|western bunchberry|Cornaceae|5,6,7|Moist forest floor|Four white bracts above a whorl of leaves, followed by red berries.
Dicentra formosa|Pacific bleeding heart|Papaveraceae|3,4,5,6|Moist woodland|Pink heart-shaped flowers hang above fern-like leaves.
Digitalis purpurea|foxglove|Plantaginaceae|5,6,7|Clearings and gardens|A biennial with spotted tubular flowers. All parts are poisonous.
Echinacea purpurea|purple coneflower|Asteraceae|6,7,8,9|Prairies and gardens|Drooping pink rays around a spiny orange cone.
Erigeron glacialis|subalpine fleabane|Asteraceae|7,8|Subalpine meadows|Usually one lavender head with a yellow disc on each stem.
Erythronium grandiflorum|glacier lily|Liliaceae|4,5,6,7|Slopes near melting snow|Nodding yellow flowers with swept-back tepals above two plain leaves.
Eschscholzia californica|California poppy|Papaveraceae|4,5,6,7,8,9|Dry, sunny ground|Four satiny orange petals that close at night and in dull weather.
Fragaria vesca|woodland strawberry|Rosaceae|4,5,6|Open woods|White flowers and small sweet fruit. It spreads by runners.
Fritillaria affinis|checker lily,chocolate lily|Liliaceae|3,4,5,6|Grassy bluffs and oak woods|Nodding bells mottled with brown and green.
Gaultheria shallon|salal|Ericaceae|5,6,7|Conifer forest|An evergreen shrub with leathery leaves and rows of urn-shaped flowers.
Isoëtes bolanderi|Bolander's quillwort|Isoetaceae||Mountain lakes|A submerged tuft of quill-like leaves with spores at their bases.
Lilium columbianum|Columbia lily,tiger lily|Liliaceae|6,7,8|Forest openings|Hanging orange flowers with spotted, recurved tepals above whorled leaves.
Lupinus latifolius|broadleaf lupine|Fabaceae|5,6,7,8|Meadows and open woods|Spikes of blue pea flowers above palmate leaves.
Phlox diffusa|spreading phlox|Polemoniaceae|5,6,7,8|Rocky ridges|Low mats covered in pink, lavender or white flowers.
Polystichum munitum|western sword fern|Dryopteridaceae||Moist conifer forest|A large evergreen fern. Each leaflet has a small lobe at its base.
Rosa nutkana|Nootka rose|Rosaceae|5,6,7|Thickets and shorelines|Large, usually solitary pink flowers, with paired prickles below the leaves.
Rudbeckia hirta|black-eyed Susan|Asteraceae|6,7,8,9,10|Fields and gardens|Golden rays around a dark dome, on bristly stems.
Trillium ovatum|western trillium,Pacific trillium|Melanthiaceae|3,4,5|Moist, shady forest|Three white petals that turn pink with age, above three broad bracts.
Viola glabella|stream violet,pioneer violet|Violaceae|3,4,5,6,7|Stream banks and wet woods|Yellow flowers with purple veins, above heart-shaped leaves.
Xerophyllum tenax|beargrass|Melanthiaceae|5,6,7,8|Open mountain forest|A tall club of small white flowers rises from a clump of tough leaves.`;

type EntryTableRow = Record<keyof Required<DictionaryEntryInput>, string>;

export function getSampleEntries(): DictionaryEntryInput[] {
  const { data } = Papa.parse<EntryTableRow>(ENTRY_TABLE, { header: true, delimiter: '|' });
  return data.map((row) => ({
    ...row,
    commonNames: row.commonNames.split(','),
    bloomMonths: row.bloomMonths.split(',').filter(Boolean).map(Number),
  }));
}
