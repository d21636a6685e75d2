import { join } from 'node:path';

import { openAssistant } from '@daymark/assistant/assistant';
import { extendAtlas } from '@daymark/atlas/additions/extendAtlas';
import { openAtlas } from '@daymark/atlas/openAtlas';

import { accountParts } from './accounts/parts';
import type { AppParts } from './app';
import { getAtlasDirectories } from './atlasDirectories';
import { createBlobStore } from './features/attachments/settings';
import { openLanguageModel } from './features/chat/languageModel';
import { createHotelParts } from './features/hotels/parts';
import { createHotelService } from './features/hotels/service';
import type { Log } from './log';
import type { Settings } from './settings';

/** Misspelt, so that every part of the search is loaded. */
const WARM_UP_SEARCH = 'Lisbno';
const WARM_UP_MOOD = 'cheap beches and kiteboarding in May, not Spain';

/** Loads and warms up every part of the app that runs on the main thread. */
export async function loadAppParts(
  settings: Settings,
  distDir: string,
  log: Log,
): Promise<Omit<AppParts, 'db' | 'planner' | 'webDir'>> {
  const accounts = accountParts(settings);
  const blobs = createBlobStore(settings);
  const hotelParts = createHotelParts(settings);
  const { searchHotels } = createHotelService(hotelParts.supplier, log);
  const { atlasDirectory, additionsDirectory } = getAtlasDirectories(distDir, settings);
  const atlas = extendAtlas(openAtlas(atlasDirectory), additionsDirectory);
  const { model, draftGuide } = await openLanguageModel(settings, additionsDirectory, log);
  const assistant = openAssistant(join(distDir, 'assistant'), { model, searchHotels });
  const suggestDestinations = assistant.getDestinationSuggester(atlas);

  atlas.searchPlaces(WARM_UP_SEARCH);
  suggestDestinations({
    text: WARM_UP_MOOD,
    homeTimeZone: 'Europe/London',
    units: 'metric',
    now: new Date(),
  });

  return {
    blobs,
    atlas,
    draftGuide,
    assistant,
    suggestDestinations,
    accounts,
    log,
    hotelParts,
    paymentUrl: settings.HYPERSWITCH_URL,
    metricsToken: settings.METRICS_TOKEN,
    corsOrigins: settings.CORS_ORIGINS,
    proxies: settings.TRUSTED_PROXIES,
    posterDirectory: join(distDir, 'server', 'posters'),
  };
}
