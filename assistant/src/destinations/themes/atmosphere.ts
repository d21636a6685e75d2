import type { Theme } from './theme';

/** How a place feels, and whom it suits. */
export const ATMOSPHERE_THEMES: Record<string, Theme> = {
  bigCities: {
    label: 'big-city energy',
    terms: 'skyscraper, skyline, neon',
    cues: `big city, huge city, megacity, metropolis, urban, buzz, buzzing, bustle, bustling, hustle, energy,
      never sleeps, bright lights, futuristic, future, cyberpunk, blade runner, high tech, modern, cosmopolitan,
      fast paced, traffic, noise, noisy, hectic, concrete`,
  },
  cityBreaks: {
    label: 'a city break',
    cues: 'city, city break, weekend, weekend away, walkable, wander, wandering, stroll, strolling, on foot, public transport',
    weight: 0.6,
  },
  alternative: {
    label: 'a creative scene',
    terms: 'street art, graffiti, mural, vintage',
    cues: 'hipster, hip, edgy, gritty, alternative, bohemian, creative, underground, quirky, weird, indie, trendy, thrift, record shop',
  },
  colour: {
    label: 'colour and views',
    terms: 'pastel, whitewashed, lantern, balloon',
    cues: `colour, color, colourful, colorful, photogenic, photography, photographer, photo, camera, instagrammable,
      picturesque, postcard, vibrant, hot air balloon`,
    facets: ['category:viewpoint'],
    weight: 0.7,
  },
  gothic: {
    label: 'ghost stories',
    terms: 'ghost, dracula, catacomb, cemetery, voodoo, crypt',
    cues: 'spooky, haunted, creepy, vampire, macabre, goth, witch, eerie, halloween, horror, graveyard',
    weight: 1.5,
  },
  cultureShock: {
    label: 'something very different',
    cues: `culture shock, exotic, chaos, chaotic, sensory overload, senses, comfort zone, totally different,
      completely different, nothing like home, intense, mind blowing, blow my mind`,
    facets: ['tag:local-life'],
  },
  romance: {
    label: 'romance',
    terms: 'sunset',
    cues: `romantic, romance, anniversary, propose, proposing, proposal, engaged, engagement, pop the question,
      in love, fall in love, valentine, candlelit, candlelight, couples, rekindle, two of us, marry me`,
  },
  honeymoons: {
    label: 'a honeymoon',
    terms: 'overwater, lagoon',
    cues: 'honeymoon, newlywed, just married, getting married, wedding, elope, over water, bungalow, babymoon, minimoon',
    weight: 1.5,
  },
  luxury: {
    label: 'luxury',
    cues: `luxury, luxurious, five star, 5 star, glamour, glamorous, glam, glitz, glitzy, posh, fancy, lavish, opulent,
      upscale, high end, butler, superyacht, pampered, spoilt, spoiled, bougie, jet set, lottery, billionaire`,
  },
  relaxation: {
    label: 'a slow pace',
    cues: `relax, relaxing, relaxed, relaxation, unwind, chill, chilled, rest, restful, recharge, slow, slowly, lazy, calm,
      peace, peaceful, quiet, quieter, tranquil, serene, sleepy, laid back, do nothing, doing nothing, absolutely nothing,
      nothing to do, switch off, burnt out, burned out, burnout, exhausted, tired, stressed, overworked, knackered,
      shattered, drained, frazzled, fried, nap, sleep, read, decompress, grieving, grief, gentle, low key, mellow`,
    antonyms: 'stress, rush, rushing, hurry, plan, schedule, itinerary, alarm',
    conflicts: ['bigCities', 'nightlife'],
    weight: 0.8,
  },
  wellness: {
    label: 'yoga and wellness',
    terms: 'yoga, meditation, massage, ayurvedic',
    cues: `wellness, retreat, detox, meditate, mindfulness, heal, healing, find myself, soul searching, self care,
      green juice, smoothie, ayurveda, reset, eat pray love, ashram, inner peace, spa, pampering`,
    facets: ['tag:wellness'],
    weight: 1.5,
  },
  hiddenGems: {
    label: 'fewer crowds',
    cues: `hidden gem, hidden, off the beaten, offbeat, underrated, undiscovered, unspoilt, unspoiled, authentic,
      uncrowded, untouristy, lesser known, less known, under the radar, unusual, obscure, secret, heard of, overtourism`,
    antonyms: 'obvious, usual, mainstream, famous, popular, cliche',
    conflicts: ['crowds'],
  },
  crowds: {
    label: 'the famous sights',
    cues: `crowd, crowded, tourist, touristy, touristic, tourism, instagram, influencer, selfie, queue, busy, packed,
      overrun, cruise ship, bucket list, iconic, landmark`,
    weight: 0.5,
  },
  families: {
    label: 'children',
    cues: `kid, child, children, family, toddler, baby, little one, grandkid, grandchildren, teen, teenager, teenage,
      stroller, buggy, pram, pushchair, twins, half term, school holiday`,
    facets: ['children:great'],
    conflicts: ['groupParties'],
    weight: 0.8,
  },
  solo: {
    label: 'travelling alone',
    cues: `solo, alone, by myself, on my own, meet people, make friends, single, divorce, divorced, breakup, break up,
      dumped, heartbroken`,
    weight: 0.6,
  },
  safety: {
    label: 'a safe and easy trip',
    cues: `safe, safety, safest, easy, nervous, anxious, anxiety, clean, first time abroad, first trip abroad,
      never been abroad, never travelled, pregnant, orderly`,
    antonyms:
      'dangerous, danger, crime, hassle, hassled, scam, sketchy, unsafe, scary, harassment, malaria, zika',
  },
  easyAccess: {
    label: 'getting around easily',
    cues: `wheelchair, accessible, mobility, elderly, senior, retired, retiree, pensioner, grandma, grandmother, grandpa,
      grandparent, granny, bad knee, bad hip, flat, step free, walking stick, disabled, can not walk`,
    antonyms: 'hill, hilly, stairs, steps, walking, strenuous, steep',
    conflicts: ['hiking'],
    weight: 0.8,
  },
  lgbt: {
    label: 'an LGBTQ+ scene',
    cues: 'gay, lesbian, queer, lgbt, lgbtq, pride, drag, trans, same sex',
    weight: 2,
  },
  backpacking: {
    label: 'backpacking',
    cues: 'backpack, backpacking, backpacker, hostel, gap year',
  },
  remoteWork: {
    label: 'working remotely',
    cues: 'nomad, remote work, remote worker, work remotely, working remotely, coworking, laptop, good wifi, fast wifi, fast internet, workation',
    weight: 1.5,
  },
};
