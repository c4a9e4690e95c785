import {MAX_STRAVA_LOOKUP_COUNT, stravaEndpoints} from '@ridgepace/shared';
import {selectListing} from './selectListing.js';

const listBatchKeys = batchCount => Array.from({length: batchCount}, (_, index) => String(index));

/** Reads each activity from Strava, which adds, updates or deletes it on the phone. */
async function refreshActivities({api, repository}, activityIds) {
  for (const activityId of activityIds) {
    await repository.saveBatch(
      await api.callEndpoint(stravaEndpoints.getActivity, {params: {activityId}}),
    );
  }
}

async function removeUnlistedActivities(importer, {isFull, afterS, beforeS, batchCount}) {
  const {repository, listedIdStorage} = importer;
  const listedIds = new Set((await listedIdStorage.readValues(listBatchKeys(batchCount))).flat());
  const unlistedIds = (await repository.readRecordsExcept(listedIds, {isRecentOnly: !isFull}))
    .filter(({startAt}) => Date.parse(startAt) > afterS * 1000)
    .filter(({startAt}) => Date.parse(startAt) < beforeS * 1000)
    .map(({id}) => id);
  if (unlistedIds.length > MAX_STRAVA_LOOKUP_COUNT) {
    await repository.saveBatch({activities: [], skippedActivities: [], deletedIds: unlistedIds});
  } else {
    // A deletion during the listing shifts the pages and hides an activity that still exists.
    await refreshActivities(
      importer,
      unlistedIds.map(id => id.split(':')[1]),
    );
  }
}

/** Continues the stored listing until Strava returns an empty page. */
async function completeListing(importer) {
  const {api, repository, listedIdStorage, signal} = importer;
  let {listing} = repository.getState();
  const {afterS, beforeS} = listing;
  // A resumed listing repeats its last page, because the pages may have shifted meanwhile.
  for (let page = Math.max(1, listing.lastPage); ; page++) {
    if (signal.aborted) return;
    const batch = await api.callEndpoint(stravaEndpoints.listActivities, {
      query: {afterS, beforeS, page},
    });
    if (!batch.hasMore) break;
    await listedIdStorage.writeValues({
      [listing.batchCount]: [...batch.activities, ...batch.skippedActivities].map(({id}) => id),
    });
    listing = {...listing, lastPage: page, batchCount: listing.batchCount + 1};
    await repository.saveBatch(batch, {listing});
  }
  await removeUnlistedActivities(importer, listing);
  await repository.updateState({
    listing: null,
    recentListingMs: listing.startMs,
    ...(listing.isFull && {fullListingMs: listing.startMs}),
  });
  await listedIdStorage.removeValues(listBatchKeys(listing.batchCount));
}

/** Resumes an interrupted listing, runs the one that is due, and applies the webhook's changes. */
export async function importStravaActivities(importer, link) {
  const {repository, clock, isManual, signal, reportStart} = importer;
  const startMs = clock.getNowMs();
  const selectDueListing = isForced =>
    selectListing({
      state: repository.getState(),
      link,
      isManual: isForced,
      nowMs: clock.getNowMs(),
    });
  const isResuming = Boolean(repository.getState().listing);
  if (!isResuming && !selectDueListing(isManual) && link.changedActivityIds.length === 0) return;

  reportStart();
  if (isResuming) await completeListing(importer);
  else await repository.updateState({addedCount: 0});
  if (signal.aborted) return;

  const listing = selectDueListing(isManual && !isResuming);
  if (listing) {
    // A full listing covers every change reported before it starts.
    await repository.updateState({listing, ...(listing.isFull && {revision: link.revision})});
    await completeListing(importer);
  }
  if (signal.aborted) return;

  if (!listing?.isFull) await refreshActivities(importer, link.changedActivityIds);
  await repository.updateState({revision: link.revision, lastSyncMs: startMs});
}
