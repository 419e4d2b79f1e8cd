import type { DeckCard } from '@fairsies/contract';
import { Image } from 'expo-image';

/** How many cards below the top card have their thumbnail, and their full photo, prefetched. */
const THUMBNAIL_COUNT = 10;
const PHOTO_COUNT = 3;
const MAX_CONCURRENT_DOWNLOADS = 2;

/** Returns a function that replaces the list of URLs to download, in order of priority. */
function createDownloadQueue(): (urls: string[]) => void {
  const requestedUrls = new Set<string>();
  let waitingUrls: string[] = [];
  let activeCount = 0;

  async function downloadWaitingUrls(): Promise<void> {
    activeCount += 1;
    for (let url = waitingUrls.shift(); url; url = waitingUrls.shift()) {
      requestedUrls.add(url);
      // The disk cache holds encoded files. Only mounted cards hold decoded bitmaps.
      const isCached = await Image.prefetch(url, 'disk').catch(() => false);
      if (!isCached) requestedUrls.delete(url);
    }
    activeCount -= 1;
  }

  return (urls) => {
    for (const url of requestedUrls) if (!urls.includes(url)) requestedUrls.delete(url);
    waitingUrls = urls.filter((url) => !requestedUrls.has(url));
    while (waitingUrls.length > 0 && activeCount < MAX_CONCURRENT_DOWNLOADS) {
      void downloadWaitingUrls();
    }
  };
}

/** Thumbnails have their own queue, so that slow full photos never leave a card without a photo. */
export function createPhotoPrefetcher(): (cards: DeckCard[]) => void {
  const setThumbnailUrls = createDownloadQueue();
  const setPhotoUrls = createDownloadQueue();

  return (cards) => {
    setThumbnailUrls(cards.slice(1, 1 + THUMBNAIL_COUNT).map((card) => card.thumbUrl));
    setPhotoUrls(cards.slice(1, 1 + PHOTO_COUNT).map((card) => card.photoUrl));
  };
}
