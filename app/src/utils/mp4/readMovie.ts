import {
  type Box,
  boxesIn,
  KB,
  latin1,
  type ReadableFile,
  readStart,
  skip,
  type Span,
} from '@shiftreel/core';

import { findBox } from './findBox';
import { findBoxes } from './findBoxes';
import { readIntegers } from './readIntegers';

/** The top-level boxes that a player needs. */
export const PLAYBACK_TYPES = ['ftyp', 'styp', 'moov', 'mdat', 'wide', 'moof', 'mfra', 'sidx', 'ssix'];
/** Video, its alpha or depth layer, audio and timecode. */
const PLAYBACK_HANDLERS = ['vide', 'auxv', 'soun', 'tmcd'];
const APPLE_METADATA_FORMAT = 'mebx';
const APPLE_LOCATION_KEY = 'com.apple.quicktime.location';

const HANDLER_TYPE_OFFSET = 8;
const SAMPLE_FORMAT_OFFSET = 12;

export interface Track {
  id: number | undefined;
  sampleTable: Span;
  mayContainLocation: boolean;
}

/** The structure of an MP4 or MOV file. */
export interface Movie {
  topLevelBoxes: Box[];
  /** Usually one. An editor that appends a new `moov` box can leave the previous one in the file. */
  moovBoxes: Box[];
  tracks: Track[];
  /** By track id, for fragments that state no sample size. */
  defaultSampleSizes: Map<number, number>;
}

/** Returns null if `file` has no `moov` box. */
export async function readMovie(file: ReadableFile): Promise<Movie | null> {
  const topLevelBoxes: Box[] = [];
  for await (const box of boxesIn(file, { start: 0, end: file.size })) topLevelBoxes.push(box);
  const moovBoxes = topLevelBoxes.filter(({ type }) => type === 'moov');
  const [firstMoov] = moovBoxes;
  if (!firstMoov) return null;

  const tracks: Track[] = [];
  for (const moov of moovBoxes) tracks.push(...(await readTracks(file, moov)));
  return {
    topLevelBoxes,
    moovBoxes,
    tracks,
    defaultSampleSizes: await readDefaultSampleSizes(file, firstMoov),
  };
}

async function readDefaultSampleSizes(file: ReadableFile, moov: Box): Promise<Map<number, number>> {
  const sampleSizeByTrackId = new Map<number, number>();
  for (const trex of await findBoxes(file, moov.body, ['mvex', 'trex'])) {
    const [, trackId = 0, , , sampleSize = 0] = await readIntegers(file, trex);
    sampleSizeByTrackId.set(trackId, sampleSize);
  }
  return sampleSizeByTrackId;
}

async function readTracks(file: ReadableFile, moov: Box): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const trak of await findBoxes(file, moov.body, ['trak'])) {
    const mdia = await findBox(file, trak.body, 'mdia');
    if (!mdia) continue;
    const hdlr = await findBox(file, mdia.body, 'hdlr');
    const [stbl] = await findBoxes(file, mdia.body, ['minf', 'stbl']);
    if (!hdlr || !stbl) continue;
    tracks.push({
      id: await readTrackId(file, trak),
      sampleTable: stbl.body,
      mayContainLocation: await mayContainLocation(file, hdlr, stbl),
    });
  }
  return tracks;
}

async function readTrackId(file: ReadableFile, trak: Box): Promise<number | undefined> {
  const tkhd = await findBox(file, trak.body, 'tkhd');
  const [versionAndFlags = 0, ...fields] = await readIntegers(file, tkhd);
  // The id follows two timestamps, which have 64 bits in version 1 and 32 bits in version 0.
  return versionAndFlags >>> 24 === 1 ? fields[4] : fields[2];
}

/** Drones and dashcams log GPS in subtitle and sensor tracks. Only Apple's metadata tracks declare their keys. */
async function mayContainLocation(file: ReadableFile, hdlr: Box, stbl: Box): Promise<boolean> {
  const handlerType = latin1(await readStart(file, skip(hdlr.body, HANDLER_TYPE_OFFSET), 4));
  const stsd = await findBox(file, stbl.body, 'stsd');
  if (PLAYBACK_HANDLERS.includes(handlerType) || !stsd) return false;

  const sampleEntry = latin1(await readStart(file, skip(stsd.body, SAMPLE_FORMAT_OFFSET), 4 * KB));
  return !sampleEntry.startsWith(APPLE_METADATA_FORMAT) || sampleEntry.includes(APPLE_LOCATION_KEY);
}
