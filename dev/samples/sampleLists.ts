import type { PlantListInput } from '@/systems/lists/PlantListSchema';
import type { MarkerInput } from '@/systems/markers/MarkerSchema';
import type { Coordinates } from '@/types/Models';

export interface SampleVisit {
  daysAgo: number;
  /** File names in dev/public/pictures/: the scientific name and a number. */
  pictureNames: string[];
  isUnlabelled?: boolean;
}

export interface SampleList {
  /** Omitted for Unassigned. */
  fields?: PlantListInput;
  origin: Coordinates;
  /** The distance between consecutive pictures. */
  stepDegrees: number;
  visits: SampleVisit[];
  unseenPlantNames: string[];
  markers: (Omit<MarkerInput, 'observedAt'> & { plantName?: string })[];
}

const BACK_GARDEN: SampleList = {
  fields: { name: 'Back Garden', place: 'Home' },
  origin: { lat: 45.5231, lon: -122.6765 },
  stepDegrees: 0.00002,
  visits: [
    {
      daysAgo: 24,
      pictureNames: ['digitalis-purpurea-1', 'rosa-nutkana-2', 'lupinus-latifolius-2'],
    },
    {
      daysAgo: 5,
      pictureNames: [
        'eschscholzia-californica-1',
        'echinacea-purpurea-1',
        'rudbeckia-hirta-1',
        'rudbeckia-hirta-2',
      ],
    },
  ],
  unseenPlantNames: ['Dicentra formosa', 'Fragaria vesca'],
  markers: [],
};

const RIDGE_WALK: SampleList = {
  fields: {
    name: 'Ridge Walk',
    place: 'Dog Mountain',
    description: 'The loop from the creek up to the summit meadows.',
  },
  origin: { lat: 45.703, lon: -121.708 },
  stepDegrees: 0.0009,
  visits: [
    {
      daysAgo: 40,
      pictureNames: [
        'aquilegia-formosa-1',
        'trillium-ovatum-1',
        'viola-glabella-1',
        'camassia-quamash-1',
        'trillium-ovatum-2',
      ],
    },
    {
      daysAgo: 12,
      pictureNames: [
        'lupinus-latifolius-1',
        'castilleja-miniata-1',
        'rosa-nutkana-1',
        'lilium-columbianum-1',
      ],
    },
    { daysAgo: 3, pictureNames: ['erigeron-glacialis-2'], isUnlabelled: true },
    {
      daysAgo: 1,
      pictureNames: [
        'campanula-rotundifolia-1',
        'chamaenerion-angustifolium-1',
        'erigeron-glacialis-1',
        'aquilegia-formosa-2',
      ],
    },
  ],
  unseenPlantNames: [
    'Balsamorhiza deltoidea',
    'Fritillaria affinis',
    'Phlox diffusa',
    'Xerophyllum tenax',
  ],
  markers: [
    {
      kind: 'parking',
      title: 'Highway parking',
      lat: 45.6992,
      lon: -121.708,
      visibility: 'public',
    },
    {
      kind: 'trailhead',
      title: 'Main trailhead',
      lat: 45.6994,
      lon: -121.7068,
      visibility: 'public',
    },
    {
      kind: 'waypoint',
      title: 'Lower viewpoint',
      lat: 45.7089,
      lon: -121.7011,
      visibility: 'public',
    },
    {
      kind: 'sighting',
      title: 'Summit meadow',
      plantName: 'Lupinus latifolius',
      lat: 45.7158,
      lon: -121.7034,
      visibility: 'public',
    },
    {
      kind: 'sighting',
      title: 'Seep below the spring',
      plantName: 'Lilium columbianum',
      notes: 'About 30 stems, hummingbird visiting.',
      lat: 45.7178,
      lon: -121.6995,
      accuracyM: 5,
      visibility: 'private',
    },
  ],
};

const UNASSIGNED: SampleList = {
  origin: { lat: 45.6823, lon: -121.3006 },
  stepDegrees: 0.0004,
  visits: [
    { daysAgo: 9, pictureNames: ['viola-glabella-2', 'digitalis-purpurea-2'] },
    {
      daysAgo: 7,
      pictureNames: [
        'campanula-rotundifolia-2',
        'castilleja-miniata-2',
        'lilium-columbianum-2',
        'chamaenerion-angustifolium-2',
        'camassia-quamash-2',
        'eschscholzia-californica-2',
        'echinacea-purpurea-2',
      ],
      isUnlabelled: true,
    },
  ],
  unseenPlantNames: [],
  markers: [],
};

export const SAMPLE_LISTS = [BACK_GARDEN, RIDGE_WALK, UNASSIGNED];

/** The order in which the fake camera returns the pictures. */
export const SAMPLE_PICTURE_NAMES = [RIDGE_WALK, BACK_GARDEN, UNASSIGNED].flatMap((list) =>
  list.visits.flatMap((visit) => visit.pictureNames)
);
